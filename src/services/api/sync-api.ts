import type { ItemList } from '@tapsheet/core/api/common';
import {
  photoReferenceSchema,
  recordResultsSchema,
  type PhotoReference,
  type PunchInput,
  type RecordResults,
  type RejectedRecordView,
} from '@tapsheet/core/api/records';
import {
  syncDataSchema,
  type ChangesQuery,
  type DeviceReport,
  type PhoneRegistration,
  type SyncData,
} from '@tapsheet/core/api/sync';
import { deviceSchema, type Device } from '@tapsheet/core/model/device';
import type { RejectedRecord } from '@tapsheet/core/model/record';
import type { ZodType } from 'zod';
import type { LocalFile } from '../files/file-system';
import type { ApiFailure } from './api-failure';
import type { HttpClient, ImageSource } from './http-client';

export interface SyncApi {
  storeRecords(records: PunchInput[]): Promise<RecordResults>;
  saveRecordPhoto(recordId: string, photo: LocalFile): Promise<PhotoReference>;
  getPhotoSource(photoRef: string): Promise<ImageSource>;
  getBootstrap(report: DeviceReport): Promise<SyncData>;
  getChanges(query: ChangesQuery): Promise<SyncData>;
  registerPhone(registration: PhoneRegistration): Promise<Device>;
  listRejectedRecords(): Promise<ItemList<RejectedRecordView>>;
  applyRejectedRecord(id: string): Promise<RejectedRecord>;
  dismissRejectedRecord(id: string): Promise<RejectedRecord>;
}

// Validating every row of a large snapshot would block the JavaScript thread for seconds.
const syncEnvelopeSchema = syncDataSchema.pick({
  isSnapshot: true,
  cursor: true,
  serverTime: true,
});

/** A captive portal can also answer with JSON, which must not count as the server's response. */
async function requireBody<Body>(schema: ZodType, response: Promise<Body>): Promise<Body> {
  const body = await response;
  if (!schema.safeParse(body).success) {
    throw { code: 'unexpectedResponse', status: 200 } satisfies ApiFailure;
  }
  return body;
}

export function createSyncHttpApi(http: HttpClient): SyncApi {
  return {
    storeRecords: records =>
      requireBody(
        recordResultsSchema.refine(({ results }) =>
          records.every(({ id }, index) => results[index]?.id === id),
        ),
        http.post('/records', { records }),
      ),
    saveRecordPhoto: (recordId, photo) =>
      requireBody(
        photoReferenceSchema,
        http.uploadFile(`/records/${recordId}/photo`, 'photo', photo),
      ),
    getPhotoSource: photoRef => http.getImageSource(`/photos/${photoRef}`),
    getBootstrap: report => requireBody(syncEnvelopeSchema, http.get('/sync/bootstrap', report)),
    getChanges: query => requireBody(syncEnvelopeSchema, http.get('/sync/changes', query)),
    registerPhone: registration =>
      requireBody(deviceSchema, http.post('/sync/phones', registration)),
    listRejectedRecords: () => http.get('/rejected-records'),
    applyRejectedRecord: id => http.post(`/rejected-records/${id}/apply`),
    dismissRejectedRecord: id => http.post(`/rejected-records/${id}/dismiss`),
  };
}
