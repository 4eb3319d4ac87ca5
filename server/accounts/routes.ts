import { emailField, loginRequestSchema, resetRequestSchema, type User } from '@domain';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { Refusal, validated } from '../refusal';
import type { Registry } from '../registry';
import { type Mailer, resetMail } from './mail';
import { RESET_PAGE_PATH } from './reset-page';
import { startReset } from './resets';
import { authenticate, signIn, signOut } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route behind `requireSession`. */
    user: User;
  }
}

const MINUTE_MS = 60 * 1000;
const WRONG_PASSWORDS = { max: 15, timeWindow: 15 * MINUTE_MS };
const RESET_REQUESTS = { max: 5, timeWindow: 60 * MINUTE_MS };
const COUNTERS_KEPT = 100_000;

const bearerToken = ({ headers }: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

/** Attempts count per account and address, so one person's mistakes lock out nobody else on the same Wi-Fi. */
const accountAtAddress = ({ ip, body }: FastifyRequest): string =>
  `${normalizeIP(ip)} ${emailField.parse((body as { email: string }).email)}`;

type Limiter = ReturnType<FastifyInstance['createRateLimit']>;

async function countAttempt(limiter: Limiter, request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const limit = await limiter(request);
  if (limit.isAllowed || !limit.isExceeded) return;
  reply.header('retry-after', limit.ttlInSeconds);
  throw new Refusal({ error: 'rate_limited' });
}

export async function signInRoutes(app: FastifyInstance, registry: Registry, mailer?: Mailer): Promise<void> {
  await app.register(rateLimit, { global: false, keyGenerator: accountAtAddress, cache: COUNTERS_KEPT });
  const logins = app.createRateLimit(WRONG_PASSWORDS);
  const resets = app.createRateLimit(RESET_REQUESTS);

  app.post('/auth/login', async (request, reply) => {
    const login = validated(loginRequestSchema, request.body);
    // Counted first and given back after, so that guesses sent all at once cannot outrun the count.
    await countAttempt(logins, request, reply);
    const giveBack = (): Promise<unknown> => logins(request, { refund: true });
    try {
      const signedIn = await signIn(registry, login);
      await giveBack();
      return signedIn;
    } catch (error) {
      if (!(error instanceof Refusal && error.body.error === 'invalid_credentials')) await giveBack();
      throw error;
    }
  });

  const sending = new Set<Promise<void>>();
  app.addHook('onClose', async () => void (await Promise.all(sending)));

  async function mailLink({ publicUrl, send }: Mailer, email: string): Promise<void> {
    try {
      const token = await startReset(registry, email);
      if (token) await send(resetMail(email, `${publicUrl()}${RESET_PAGE_PATH}?token=${token}`));
    } catch (error) {
      // The code alone: a mail server's message quotes the recipient.
      app.log.error({ code: (error as { code?: string }).code }, 'the reset mail was not sent');
    }
  }

  app.post('/auth/reset', async (request, reply) => {
    const { email } = validated(resetRequestSchema, request.body);
    if (!mailer) throw new Refusal({ error: 'mail_not_configured' });
    await countAttempt(resets, request, reply);
    // Answered first, so that the time taken does not tell whether the account exists.
    await reply.code(204).send();
    const job = mailLink(mailer, email).finally(() => sending.delete(job));
    sending.add(job);
    return reply;
  });
}

/** Puts every route of this scope behind a bearer token, checked before the body is read. */
export function requireSession(app: FastifyInstance, registry: Registry): void {
  app.decorateRequest('user');
  app.addHook('onRequest', async (request) => {
    request.user = await authenticate(registry, bearerToken(request));
  });

  app.post('/auth/logout', async (request, reply) => {
    await signOut(registry, bearerToken(request));
    return reply.code(204).send();
  });
}
