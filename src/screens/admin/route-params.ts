import type { DeviceView } from '@tapsheet/core/api/devices';
import type { Centre, InterruptionType, Job } from '@tapsheet/core/model/catalog';

export type AdminRouteParams = {
  AdminHome: undefined;
  Centres: undefined;
  CentreForm: { centre?: Centre };
  Jobs: undefined;
  JobForm: { job?: Job };
  InterruptionTypes: undefined;
  InterruptionTypeForm: { type?: InterruptionType };
  Devices: undefined;
  DeviceForm: { device: DeviceView };
  Calendar: undefined;
  Company: undefined;
};
