import type { Centre } from '@tapsheet/core/model/catalog';

export type AdminRouteParams = {
  AdminHome: undefined;
  Centres: undefined;
  CentreForm: { centre?: Centre };
  InterruptionTypes: undefined;
  Devices: undefined;
};
