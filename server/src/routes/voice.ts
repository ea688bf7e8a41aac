import type { voiceRoutes } from '@roomtide/core/contract';
import { answerIntent } from '../services/voice/intents';
import { unlink, voiceStatus } from '../services/voice/links';
import { grantToken } from '../services/voice/oauth';
import { done, type Handlers } from './handler';

export const voiceHandlers: Handlers<typeof voiceRoutes> = {
  getVoice: (context, { homeId, user }) => voiceStatus(context, { homeId, userId: user.id }),
  unlinkVoice: (context, { homeId, user }) => done(unlink(context, { homeId, userId: user.id })),
  async grantVoiceToken(context, { body, http: { request, response } }) {
    const reply = await grantToken(context, body, request.headers);
    response.status(reply.status).set(reply.headers);
    return reply.body;
  },
  answerIntent: (context, { homeId, userId, body }) =>
    answerIntent(context, { homeId, userId }, body),
};
