import {createHash} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text as readText} from 'node:stream/consumers';

const ROUTE_PATTERN = /^(\/upload)?\/drive\/v3\/files(?:\/([\w-]+))?$/;
const DEFAULT_FIELDS = 'kind,id,name,mimeType';

export function createErrorResponse(status, reason) {
  return {status, json: {error: {code: status, errors: [{reason}]}}};
}

function selectFields(file, fields = DEFAULT_FIELDS) {
  const resource = {
    kind: 'drive#file',
    id: file.id,
    name: file.name,
    mimeType: 'application/json',
    md5Checksum: createHash('md5').update(file.contents).digest('hex'),
  };
  return Object.fromEntries(
    fields.split(',').map(field => [field, resource[field]]),
  );
}

/** The Drive v3 routes of one user's appDataFolder space, on a local port. */
export class FakeDriveServer {
  files = [];
  sessions = [];
  validToken = 'token-1';
  /** The lengths of the next pages. Drive may return short or empty ones. */
  pageLengths = [];
  /** Answers the next request with that method; null drops the connection. */
  faultsByMethod = new Map();
  requestCount = 0;

  async startListening() {
    this.server = createServer((request, response) =>
      this.handleRequest(request, response),
    );
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.server.address().port}`;
  }

  async stopListening() {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  /** Never replaces a file, because names are not unique. */
  addFile(name, contents) {
    const file = {id: `id-${this.files.length}`, name, contents};
    this.files.unshift(file);
    return file;
  }

  async handleRequest(request, response) {
    this.requestCount += 1;
    const body = await readText(request);
    const fault = this.faultsByMethod.get(request.method);
    this.faultsByMethod.delete(request.method);
    if (fault === null) {
      response.destroy();
      return;
    }
    const {
      status = 200,
      headers,
      json,
      text,
    } = fault ?? this.routeRequest(request, body);
    response.writeHead(status, {
      'Content-Type': 'application/json',
      ...headers,
    });
    response.end(text ?? JSON.stringify(json));
  }

  routeRequest({headers, method, url}, body) {
    if (headers.authorization !== `Bearer ${this.validToken}`) {
      return createErrorResponse(401, 'authError');
    }
    const {pathname, searchParams} = new URL(url, this.url);
    const query = Object.fromEntries(searchParams);
    const [route, isUpload, fileId] = pathname.match(ROUTE_PATTERN) ?? [];
    const file = this.files.find(({id}) => id === fileId);
    if (!route || (fileId && !file)) {
      return createErrorResponse(404, 'notFound');
    }
    if (!isUpload && method === 'GET') {
      return file ? this.getFile(file, query) : this.listFiles(query);
    }
    if (isUpload && method === 'PUT' && this.sessions[query.upload_id]) {
      return this.finishUpload(this.sessions[query.upload_id], body);
    }
    if (
      isUpload &&
      method === (file ? 'PATCH' : 'POST') &&
      query.uploadType === 'resumable'
    ) {
      return this.startUpload(file, JSON.parse(body), query);
    }
    return createErrorResponse(400, 'badRequest');
  }

  getFile(file, {alt, fields}) {
    return alt === 'media'
      ? {text: file.contents}
      : {json: selectFields(file, fields)};
  }

  listFiles({spaces, fields = 'nextPageToken', pageSize = 100, pageToken = 0}) {
    if (spaces !== 'appDataFolder') {
      return createErrorResponse(403, 'insufficientScopes');
    }
    const start = Number(pageToken);
    const end = start + (this.pageLengths.shift() ?? Number(pageSize));
    const fileFields = fields.match(/files\((.+)\)/)?.[1];
    const hasToken =
      end < this.files.length && fields.includes('nextPageToken');
    return {
      json: {
        files: this.files
          .slice(start, end)
          .map(file => selectFields(file, fileFields)),
        nextPageToken: hasToken ? String(end) : undefined,
      },
    };
  }

  startUpload(file, {name, parents}, {fields}) {
    if (file && parents) {
      return createErrorResponse(403, 'fieldNotWritable');
    }
    if (!file && parents?.[0] !== 'appDataFolder') {
      return createErrorResponse(403, 'insufficientFilePermissions');
    }
    const uploadId = this.sessions.push({file, name, fields}) - 1;
    const path = `/upload/drive/v3/files?uploadType=resumable&upload_id=${uploadId}`;
    return {headers: {Location: this.url + path}, text: ''};
  }

  finishUpload({file, name, fields}, contents) {
    const storedFile = file
      ? Object.assign(file, {contents})
      : this.addFile(name, contents);
    return {json: selectFields(storedFile, fields)};
  }
}
