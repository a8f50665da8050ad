import { formatExportError, type ExportErrorCode } from '@tapsheet/core/model/export-error';
import { MAX_REASON_LENGTH } from '@tapsheet/core/model/primitives';
import {
  BusinessSystemError,
  ExportAbortedError,
} from '@tapsheet/core/use-cases/payroll/business-system';
import { attempt, compact, uniq } from 'es-toolkit';
import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 60_000;

const ERROR_CODE_BY_STATUS: Record<number, ExportErrorCode> = {
  401: 'wrongCredentials',
  402: 'writeApiDisabled',
  403: 'accessDenied',
  404: 'unknownCompany',
  429: 'quotaExceeded',
};

export interface FlexiSettings {
  url: string;
  username: string;
  password: string;
  requestTimeoutMs?: number;
  shutdownSignal?: AbortSignal;
}

export type FlexiRow = { id: string } & Record<string, string>;

interface FlexiQuery<Row> {
  evidence: string;
  filter?: string;
  parameters: Record<string, string>;
  rowSchema: z.ZodType<Row>;
}

/** Both methods throw `BusinessSystemError` for a failure that is not about particular rows. */
export interface FlexiHttp {
  listRows<Row>(query: FlexiQuery<Row>): Promise<Row[]>;
  /** Writes all rows or none. Resolves with Flexi's text when it refuses them, otherwise null. */
  writeRows(evidence: string, rows: FlexiRow[]): Promise<string | null>;
}

const replyBodySchema = z.object({
  winstrom: z.looseObject({
    success: z.union([z.boolean(), z.stringbool()]).optional(),
    message: z.string().optional(),
    error: z.string().optional(),
    results: z
      .array(
        z.object({
          error: z.string().optional(),
          errors: z.array(z.object({ message: z.string() })).default([]),
        }),
      )
      .default([]),
  }),
});

interface Reply {
  status: number;
  /** Undefined when the body is not Flexi's JSON. */
  content: z.infer<typeof replyBodySchema>['winstrom'] | undefined;
}

function createFailure(code: ExportErrorCode, message: string): BusinessSystemError {
  return new BusinessSystemError(formatExportError(code, message));
}

/** Flexi's messages as one bounded line that PostgreSQL can store. Empty when it sent none. */
function getRefusalText({ content }: Reply): string {
  const resultMessages = (content?.results ?? []).flatMap(({ error, errors }) => [
    error,
    ...errors.map(({ message }) => message),
  ]);
  return uniq(compact([content?.message, content?.error, ...resultMessages]))
    .join(' ')
    .slice(0, MAX_REASON_LENGTH)
    .replace(/[\p{Cc}\p{Cs}]+/gu, ' ');
}

function toFailure(reply: Reply, evidence: string): BusinessSystemError {
  const { status } = reply;
  const code = status >= 500 ? 'unreachable' : ERROR_CODE_BY_STATUS[status];
  const refusalText = getRefusalText(reply);
  if (code === undefined && refusalText !== '') {
    return new BusinessSystemError(refusalText);
  }
  const message = `${evidence} answered HTTP ${status} ${refusalText}`.trim();
  return createFailure(code ?? 'unexpectedResponse', message);
}

export function createFlexiHttp(settings: FlexiSettings, erpCompanyCode: string): FlexiHttp {
  const { username, password, requestTimeoutMs = DEFAULT_TIMEOUT_MS, shutdownSignal } = settings;
  const baseUrl = `${settings.url.replace(/\/$/, '')}/c/${encodeURIComponent(erpCompanyCode)}`;
  const headers = {
    authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`,
    'content-type': 'application/json',
  };

  async function sendRequest(path: string, init: RequestInit = {}): Promise<Reply> {
    const timeoutSignal = AbortSignal.timeout(requestTimeoutMs);
    const signal = AbortSignal.any(compact([timeoutSignal, shutdownSignal]));
    try {
      const response = await fetch(`${baseUrl}/${path}`, { ...init, headers, signal });
      const text = await response.text();
      const [, body] = attempt(() => replyBodySchema.parse(JSON.parse(text)));
      return { status: response.status, content: body?.winstrom };
    } catch (error) {
      if (shutdownSignal?.aborted) {
        throw new ExportAbortedError('shutdownSignal aborted the request');
      }
      throw timeoutSignal.aborted
        ? createFailure('timeout', `FLEXI_URL sent no reply within ${requestTimeoutMs} ms`)
        : createFailure('unreachable', `request to FLEXI_URL failed (${(error as Error).cause})`);
    }
  }

  return {
    listRows: async ({ evidence, filter, parameters, rowSchema }) => {
      const path = filter ? `${evidence}/(${encodeURIComponent(filter)})` : evidence;
      // Without limit=0, Flexi returns only the first 20 rows.
      const query = new URLSearchParams({ ...parameters, limit: '0' });
      const reply = await sendRequest(`${path}.json?${query}`);
      const { data: rows } = z.array(rowSchema).safeParse(reply.content?.[evidence]);
      if (reply.status !== 200 || !rows) {
        throw toFailure(reply, evidence);
      }
      return rows;
    },

    writeRows: async (evidence, rows) => {
      const body = JSON.stringify({ winstrom: { '@version': '1.0', [evidence]: rows } });
      const reply = await sendRequest(`${evidence}.json`, { method: 'PUT', body });
      const isOk = reply.status < 300;
      if (isOk && reply.content?.success) {
        return null;
      }
      // The lookups have found the company, so 404 here means that a row refers to a missing
      // record.
      const isRowRefusal = isOk || reply.status === 400 || reply.status === 404;
      const refusalText = getRefusalText(reply);
      if (!isRowRefusal || refusalText === '') {
        throw toFailure(reply, evidence);
      }
      return refusalText;
    },
  };
}
