export default { owner: {} };
