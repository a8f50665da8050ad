import type { CentreInput, InterruptionTypeInput, JobInput } from '@tapsheet/core/api/catalogs';
import type { ItemList } from '@tapsheet/core/api/common';
import type { Centre, InterruptionType, Job } from '@tapsheet/core/model/catalog';
import type { HttpClient } from './http-client';

export interface CatalogApi {
  listCentres(): Promise<ItemList<Centre>>;
  createCentre(input: CentreInput): Promise<Centre>;
  updateCentre(id: string, changes: Partial<CentreInput>): Promise<Centre>;
  deleteCentre(id: string): Promise<Centre>;
  listJobs(): Promise<ItemList<Job>>;
  createJob(input: JobInput): Promise<Job>;
  updateJob(id: string, changes: Partial<JobInput>): Promise<Job>;
  deleteJob(id: string): Promise<Job>;
  listInterruptionTypes(): Promise<ItemList<InterruptionType>>;
  createInterruptionType(input: InterruptionTypeInput): Promise<InterruptionType>;
  updateInterruptionType(
    id: string,
    changes: Partial<InterruptionTypeInput>,
  ): Promise<InterruptionType>;
  deleteInterruptionType(id: string): Promise<InterruptionType>;
}

export function createCatalogHttpApi(http: HttpClient): CatalogApi {
  return {
    listCentres: () => http.get('/centres'),
    createCentre: input => http.post('/centres', input),
    updateCentre: (id, changes) => http.patch(`/centres/${id}`, changes),
    deleteCentre: id => http.delete(`/centres/${id}`),
    listJobs: () => http.get('/jobs'),
    createJob: input => http.post('/jobs', input),
    updateJob: (id, changes) => http.patch(`/jobs/${id}`, changes),
    deleteJob: id => http.delete(`/jobs/${id}`),
    listInterruptionTypes: () => http.get('/interruption-types'),
    createInterruptionType: input => http.post('/interruption-types', input),
    updateInterruptionType: (id, changes) => http.patch(`/interruption-types/${id}`, changes),
    deleteInterruptionType: id => http.delete(`/interruption-types/${id}`),
  };
}
