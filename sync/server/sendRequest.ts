import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import { AppError } from '../../data/errors/AppError';
import { MS_PER_SECOND } from '../../utils/duration';
import { errorSchema } from './responseSchemas';
import { ServerError } from './ServerError';
import type { Http, HttpRequest } from '../../models/services/http';

type ResponseBody = string | Uint8Array;

function parseJson(body: ResponseBody): unknown {
  try {
    return JSON.parse(typeof body === 'string' ? body : strFromU8(body));
  } catch {
    return null;
  }
}

export function parseBody<Body>(
  body: ResponseBody,
  schema: z.ZodType<Body>,
): Body {
  const result = schema.safeParse(parseJson(body));
  if (!result.success) {
    const path = result.error.issues[0]?.path.join('.');
    throw new AppError(
      'syncResponseInvalid',
      `response body does not match its schema at "${path}"`,
    );
  }
  return result.data;
}

/** Returns a 2xx response. Errors name no header and no body, so no key is logged. */
export async function sendRequest(
  http: Http,
  request: HttpRequest,
): Promise<{ headers: Record<string, string>; body: ResponseBody }> {
  const requestName = `${request.method} ${request.url}`;
  const result = await http.send(request);
  if (result.outcome !== 'response') {
    throw new AppError(
      result.outcome === 'timeout' ? 'syncTimeout' : 'syncUnreachable',
      `${requestName} ended with outcome ${result.outcome}`,
    );
  }
  if (result.status >= 300) {
    throw new ServerError(
      requestName,
      result.status,
      errorSchema.safeParse(parseJson(result.body)).data?.code ?? null,
      (Number(result.headers['retry-after']) || 0) * MS_PER_SECOND,
    );
  }
  return result;
}
