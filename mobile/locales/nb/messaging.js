export default { messaging: {} };
