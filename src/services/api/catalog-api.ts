import type { CentreInput } from '@tapsheet/core/api/catalogs';
import type { ItemList } from '@tapsheet/core/api/common';
import type { Centre } from '@tapsheet/core/model/catalog';
import type { HttpClient } from './http-client';

export interface CatalogApi {
  listCentres(): Promise<ItemList<Centre>>;
  createCentre(input: CentreInput): Promise<Centre>;
  updateCentre(id: string, changes: Partial<CentreInput>): Promise<Centre>;
  deleteCentre(id: string): Promise<Centre>;
}

export function createCatalogHttpApi(http: HttpClient): CatalogApi {
  return {
    listCentres: () => http.get('/centres'),
    createCentre: input => http.post('/centres', input),
    updateCentre: (id, changes) => http.patch(`/centres/${id}`, changes),
    deleteCentre: id => http.delete(`/centres/${id}`),
  };
}
