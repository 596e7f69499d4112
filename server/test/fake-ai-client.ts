import { sampleAiClient } from '../dev/sample-ai-client.js';
import { ApiError } from '../src/http/api-error.js';

/** Returns the sample client's fixed text, records each request, and fails or waits on demand. */
export function createFakeAiClient() {
  const requests = [];
  const queuedReplies = [];

  function createMethod(method) {
    return async (request) => {
      requests.push({ method, request });
      const getReply = queuedReplies.shift() ?? sampleAiClient[method];
      return getReply(request);
    };
  }

  return {
    cacheScope: 'fake',
    requests,
    explainGrammar: createMethod('explainGrammar'),
    answerQuestion: createMethod('answerQuestion'),
    draftTranslations: createMethod('draftTranslations'),
    draftWords: createMethod('draftWords'),
    /** `getReply(request)` answers the next request; it may return a promise that the test settles later. */
    replyToNextRequest: (getReply) => queuedReplies.push(getReply),
    failNextRequest: () =>
      queuedReplies.push(() => Promise.reject(new ApiError('ai_failed', 'The fake AI client failed'))),
  };
}
