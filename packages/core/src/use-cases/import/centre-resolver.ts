import type { ImportValues } from '../../api/employee-import';
import type { Centre } from '../../model/catalog';
import { MAX_CODE_LENGTH } from '../../model/primitives';
import { foldText } from '../../text';
import { createItemBase } from '../catalogs/catalog-items';
import type { HostServices } from '../context';

const CODE_PREFIX_LENGTH = 12;

export interface CentreResolver {
  /** Returns the centres that `values` can mean. When no stored one fits, it builds a new one. */
  resolveCentres(values: ImportValues): Centre[];
  newCentres: Centre[];
}

export function createCentreResolver(host: HostServices, storedCentres: Centre[]): CentreResolver {
  const centreByCode = new Map<string, Centre>();
  const centresByName = new Map<string, Centre[]>();
  const newCentres: Centre[] = [];
  let codeSuffix = 0;

  function indexCentre(centre: Centre): void {
    const nameKey = foldText(centre.name);
    centreByCode.set(foldText(centre.code), centre);
    centresByName.set(nameKey, [...(centresByName.get(nameKey) ?? []), centre]);
  }

  function deriveCode(name: string): string {
    let code = name;
    while (code.length > MAX_CODE_LENGTH || centreByCode.has(foldText(code))) {
      codeSuffix += 1;
      code = `${[...name].slice(0, CODE_PREFIX_LENGTH).join('').trim()}-${codeSuffix}`;
    }
    return code;
  }

  function addCentre(code: string, name: string): Centre {
    const centre = { ...createItemBase(host), code, name };
    indexCentre(centre);
    newCentres.push(centre);
    return centre;
  }

  function resolveCentres({ centre, centreCode }: ImportValues): Centre[] {
    if (centreCode !== undefined) {
      const codeMatch = centreByCode.get(foldText(centreCode));
      return [codeMatch ?? addCentre(centreCode, centre ?? centreCode)];
    }
    if (centre === undefined) {
      return [];
    }
    const codeMatch = centreByCode.get(foldText(centre));
    const matches = codeMatch ? [codeMatch] : centresByName.get(foldText(centre));
    return matches ?? [addCentre(deriveCode(centre), centre)];
  }

  storedCentres.filter(centre => !centre.deleted).forEach(indexCentre);
  return { resolveCentres, newCentres };
}
