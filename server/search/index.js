import { createRouter } from '../http/router.js';
import { findSpaces } from './find.js';
import { createMirror } from './mirror.js';
import { findNearMisses } from './nearMisses.js';
import { sendPage } from './present.js';
import { openSearch } from './request.js';

export function createSearch(services) {
  const context = { ...services, mirror: createMirror(services) };
  const answerWith = (find) => async (req, res) => {
    const { catalogue, search } = await openSearch(context, req);
    sendPage(res, find(catalogue, search), search);
  };
  return {
    ready: context.mirror.ready,
    direct: createRouter()
      .get('/spaces', answerWith(findSpaces))
      .get('/search/near-misses', answerWith(findNearMisses)),
  };
}
