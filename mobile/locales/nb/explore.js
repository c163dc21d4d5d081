export default { explore: {} };
