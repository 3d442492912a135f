import {CloudError} from '../../sync/cloud/CloudError';
import {DriveClient} from './DriveClient';

const APP_DATA_FOLDER = 'appDataFolder';
const FILES_PATH = '/drive/v3/files';
const UPLOAD_PATH = '/upload/drive/v3/files';

async function fetchAllPages(client) {
  const files = [];
  let pageToken;
  do {
    const {data} = await client.sendRequest({
      url: FILES_PATH,
      params: {
        spaces: APP_DATA_FOLDER,
        fields: 'nextPageToken,files(id,name,md5Checksum)',
        pageSize: 1000,
        pageToken,
      },
    });
    if (!Array.isArray(data?.files)) {
      throw new CloudError('unavailable');
    }
    files.push(...data.files);
    pageToken = data.nextPageToken;
  } while (pageToken);
  return files;
}

/** Leaves a downloaded file as text, and parses the reason of a 403. */
function transformDownload(body, headers, status) {
  const isJson = String(headers['content-type']).includes('json');
  return status === 403 && isJson ? JSON.parse(body) : body;
}

/**
 * The files of Google Drive's appDataFolder space. getAccountId selects the
 * account and listFiles resolves names to Drive ids, so a sync calls them first.
 */
export class DriveStorage {
  provider = 'drive';
  client = null;
  fileIdsByName = new Map();

  constructor(auth, baseUrl) {
    this.auth = auth;
    this.baseUrl = baseUrl;
  }

  connectAccount() {
    return this.auth.signIn();
  }

  disconnectAccount() {
    return this.auth.signOut();
  }

  async getAccountId() {
    const accountId = await this.auth.getAccountId();
    if (accountId !== this.client?.accountId) {
      this.client = new DriveClient(this.auth, accountId, this.baseUrl);
    }
    return accountId;
  }

  /**
   * Drive allows duplicate names. The lowest id keeps the name and receives the
   * writes; the others are listed as name#id, so they are merged too.
   */
  async listFiles() {
    const files = await fetchAllPages(this.client);
    files.sort((left, right) => (left.id < right.id ? -1 : 1));
    this.fileIdsByName = new Map();
    return files.map(({id, name, md5Checksum}) => {
      const uniqueName = this.fileIdsByName.has(name) ? `${name}#${id}` : name;
      this.fileIdsByName.set(uniqueName, id);
      return {name: uniqueName, revision: md5Checksum};
    });
  }

  async readFile(name) {
    const {data} = await this.client.sendRequest({
      url: `${FILES_PATH}/${this.fileIdsByName.get(name)}`,
      params: {alt: 'media'},
      transformResponse: transformDownload,
    });
    return data;
  }

  /** Uses a resumable upload, because the other upload types are for files up to 5 MB. */
  async writeFile(name, contents) {
    const {client, fileIdsByName} = this;
    const fileId = fileIdsByName.get(name);
    const session = await client.sendRequest({
      method: fileId ? 'PATCH' : 'POST',
      url: fileId ? `${UPLOAD_PATH}/${fileId}` : UPLOAD_PATH,
      params: {uploadType: 'resumable', fields: 'id,md5Checksum'},
      data: fileId ? {} : {name, parents: [APP_DATA_FOLDER]},
    });
    const {data} = await client.sendRequest({
      method: 'PUT',
      url: session.headers.location,
      headers: {'Content-Type': 'application/json; charset=UTF-8'},
      data: contents,
      // By default, axios would parse contents to check that it is JSON.
      transformRequest: body => body,
    });
    fileIdsByName.set(name, data.id);
    return data.md5Checksum;
  }
}
