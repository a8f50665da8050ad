import axios, { AxiosError } from 'axios';

async function encodeBody({ data, headers }) {
  if (!(data instanceof FormData)) {
    return { payload: data, headers: headers.toJSON() };
  }
  const encoded = new Response(data);
  headers.setContentType(encoded.headers.get('content-type'));
  return { payload: Buffer.from(await encoded.arrayBuffer()), headers: headers.toJSON() };
}

/** An axios adapter that hands requests to a Fastify app in the same process. */
export function createInjectAdapter(app) {
  return async config => {
    const reply = await app.inject({
      method: config.method,
      url: axios.getUri(config),
      ...(await encodeBody(config)),
    });
    const data =
      config.responseType === 'arraybuffer' ? Uint8Array.from(reply.rawPayload).buffer : reply.body;
    const response = { data, status: reply.statusCode, headers: reply.headers, config };
    if (!config.validateStatus(response.status)) {
      throw new AxiosError(`status ${response.status}`, undefined, config, undefined, response);
    }
    return response;
  };
}
