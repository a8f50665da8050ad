import type { CatalogItem } from '../model/catalog';
import type { CalendarOverride, Company } from '../model/company';
import type { Device, DeviceStatus } from '../model/device';

export interface CompanyRepository {
  get(): Promise<Company>;
  /** Makes other transactions that call `lock` wait until this one ends. Punches do not wait. */
  lock(): Promise<void>;
  save(company: Company): Promise<void>;
}

export interface CalendarRepository {
  /** Ascending by date. */
  list(): Promise<CalendarOverride[]>;
  save(overrides: CalendarOverride[]): Promise<void>;
  remove(date: string): Promise<void>;
}

export interface CatalogRepository<Item extends CatalogItem> {
  /** Includes deleted items. */
  list(filter?: { ids?: string[]; updatedAfter?: string }): Promise<Item[]>;
  /** Throws `codeInUse` when two items that are not deleted share a code, ignoring case. */
  save(items: Item[]): Promise<void>;
  /** Whether any other row refers to the item. */
  isInUse(id: string): Promise<boolean>;
}

export interface DeviceRepository {
  /** Includes revoked devices. */
  list(filter?: { ids?: string[] }): Promise<Device[]>;
  save(devices: Device[]): Promise<void>;
  /** Writes the status alone, so that it cannot overwrite a concurrent change of settings. */
  updateStatus(id: string, status: Partial<DeviceStatus>): Promise<void>;
}
