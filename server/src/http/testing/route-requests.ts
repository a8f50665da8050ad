export const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';

export function encodeMultipart({ field, content }) {
  const disposition = `Content-Disposition: form-data; name="${field}"; filename="upload"`;
  return Buffer.concat(
    [`--boundary\r\n${disposition}\r\n\r\n`, content, '\r\n--boundary--\r\n'].map(part =>
      Buffer.from(part),
    ),
  );
}

function encodeContent({ body, file }) {
  if (file) {
    return { headers: { 'content-type': MULTIPART_TYPE }, payload: encodeMultipart(file) };
  }
  return body === undefined
    ? {}
    : { headers: { 'content-type': 'application/json' }, payload: JSON.stringify(body) };
}

/**
 * Sends `request` to `route`, such as `GET /employees/:id`, with the token of `client`. The
 * request's `headers` and `payload` replace those that its `body` or `file` would give.
 */
export function sendRequest(app, client, route, request) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_, name) => request.params[name]);
  const content = encodeContent(request);
  return app.inject({
    method,
    url: `${path}?${new URLSearchParams(request.query)}`,
    payload: request.payload ?? content.payload,
    headers: {
      ...(client.tokens && { authorization: `Bearer ${client.tokens.accessToken}` }),
      ...content.headers,
      ...request.headers,
    },
  });
}
