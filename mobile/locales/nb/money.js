export default { money: {} };
