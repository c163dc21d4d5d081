import { changeTree } from './tree.js';

const EVERY_PUBLIC = 'public';
const publicIn = (marketplaceId) => `public ${marketplaceId}`;
const privateIn = (marketplaceId) => marketplaceId;

const treeNamesOf = ({ isPublic, marketplaceId }) =>
  isPublic ? [EVERY_PUBLIC, publicIn(marketplaceId)] : [privateIn(marketplaceId)];

/**
 * Every listed space, in a tree for each audience, so that a search never walks past the spaces
 * of a marketplace that it may not see or did not ask for.
 */
export function createCatalogue() {
  const listings = new Map();
  const trees = new Map();

  return {
    /** Drops the listings with these ids, and adds the fresh ones. */
    replace(ids, fresh) {
      const changes = new Map();
      const note = (kind, listing) => {
        for (const name of treeNamesOf(listing)) {
          if (!changes.has(name)) changes.set(name, { removed: [], added: [] });
          changes.get(name)[kind].push(listing);
        }
      };
      for (const id of ids) {
        if (listings.has(id)) note('removed', listings.get(id));
        listings.delete(id);
      }
      for (const listing of fresh) {
        note('added', listing);
        listings.set(listing.id, listing);
      }
      for (const [name, { removed, added }] of changes) {
        trees.set(name, changeTree(trees.get(name), removed, added));
      }
    },

    /** The trees that a viewer may search, or those of one marketplace. */
    treesFor({ marketplaceIds }, onlyId) {
      const names = onlyId
        ? [publicIn(onlyId), ...marketplaceIds.filter((id) => id === onlyId).map(privateIn)]
        : [EVERY_PUBLIC, ...marketplaceIds.map(privateIn)];
      return names.map((name) => trees.get(name)).filter(Boolean);
    },
  };
}
