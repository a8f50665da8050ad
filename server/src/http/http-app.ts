import type { UseCaseContext } from '@tapsheet/core/use-cases/context';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

export type HttpApp = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    context: UseCaseContext;
    sessionId: string;
  }

  interface FastifyContextConfig {
    /** Opts the route out of authentication. */
    isPublic?: boolean;
    /** Lets a user who must change the password call the route. */
    allowsTemporaryPassword?: boolean;
    /** The multipart field in which the route takes a file. Other routes take only JSON. */
    uploadField?: string;
  }
}
