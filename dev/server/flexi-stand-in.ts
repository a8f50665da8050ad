import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  createFlexiCompany,
  EVIDENCES,
  FlexiRefusal,
  type Evidence,
  type FlexiCompany,
  type StoredRow,
} from './flexi-company';
import { listFlexiRows, type ListParameters } from './flexi-listing';

export const STAND_IN_COMPANY_CODE = 'vltava';

const USERNAME = 'tapsheet';
const PASSWORD = 'flexi-dev';

const evidenceSchema = z.enum(EVIDENCES);
const rowsSchema = z.array(z.object({ id: z.string() }).catchall(z.string()));

interface FlexiRoute {
  Params: { '*': string };
  Querystring: ListParameters;
  Body: { winstrom: Record<string, unknown> };
}

interface FlexiStandInOptions {
  /** Returns the text with which to refuse a written row. */
  findRefusal?: (evidence: Evidence, row: StoredRow) => string | undefined;
  /** Runs before each request, which it may delay or answer. */
  onRequest?: (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>;
}

export interface FlexiStandIn extends FlexiCompany {
  url: string;
  username: string;
  password: string;
  stopServer(): Promise<void>;
}

function wrapReply(content: object): object {
  return { winstrom: { '@version': '1.0', ...content } };
}

function parsePath(path: string): { evidence: Evidence; filter: string | undefined } {
  const [, evidence, filter] = /^([a-z-]+)(?:\/\((.*)\))?\.json$/.exec(path) ?? [];
  return { evidence: evidenceSchema.parse(evidence), filter };
}

/** Serves the part of ABRA Flexi's REST API that the export uses, on a free loopback port. */
export async function startFlexiStandIn({
  findRefusal,
  onRequest,
}: FlexiStandInOptions = {}): Promise<FlexiStandIn> {
  const company = createFlexiCompany();
  const app = Fastify({ forceCloseConnections: true });

  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Basic ${btoa(`${USERNAME}:${PASSWORD}`)}`) {
      return reply
        .code(401)
        .send(wrapReply({ success: 'false', message: 'Je nutné se přihlásit.' }));
    }
    return onRequest?.(request, reply);
  });
  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).send(wrapReply({ success: 'false', message: 'Firma neexistuje.' })),
  );
  app.setErrorHandler<Error>(({ message }, _request, reply) =>
    reply.code(400).send(wrapReply({ success: 'false', results: [{ errors: [{ message }] }] })),
  );

  app.get<FlexiRoute>(`/c/${STAND_IN_COMPANY_CODE}/*`, async ({ params, query }) => {
    const { evidence, filter } = parsePath(params['*']);
    return wrapReply({ [evidence]: listFlexiRows(company, evidence, filter, query) });
  });

  app.put<FlexiRoute>(`/c/${STAND_IN_COMPANY_CODE}/*`, async ({ params, body }, reply) => {
    const { evidence } = parsePath(params['*']);
    const rows = rowsSchema.parse(body.winstrom[evidence]);
    company.importRows(evidence, rows, row => {
      const refusalText = findRefusal?.(evidence, row);
      if (refusalText) {
        throw new FlexiRefusal(refusalText);
      }
    });
    const results = rows.map(row => ({ 'request-id': row.id }));
    return reply.code(201).send(wrapReply({ success: 'true', results }));
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { ...company, url, username: USERNAME, password: PASSWORD, stopServer: () => app.close() };
}
