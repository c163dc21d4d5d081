export default { community: {} };
