import type { MonthFinding } from '@tapsheet/core/api/payroll';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useFormatters } from '../../hooks/useFormatters';
import { FINDING_KINDS, getFindingLabel } from './finding-kinds';
import { usePayrollContext } from './payroll-context';

const MAX_LISTED_NAMES = 2;

/** One row for each kind of finding. Without `onSelect` the rows only inform. */
export function FindingsCard({
  onSelect,
}: {
  onSelect?: (kind: MonthFinding['kind']) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { findings, rows } = usePayrollContext().payroll;
  if (findings.length === 0) {
    return null;
  }
  const findingsByKind = groupBy(findings, finding => finding.kind);
  const rowsByEmployeeId = keyBy(rows, row => row.employeeId);

  function describeSubject(finding: MonthFinding): string | undefined {
    switch (finding.kind) {
      case 'unfinishedMonth':
        return t('payroll.findings.unfinishedMonthHint');
      case 'partialMonth':
        return t('payroll.findings.partialMonthHint', {
          date: formatDate(finding.trackingStartDate),
        });
      case 'unsyncedDevice':
        return finding.device.name;
      case 'rejectedRecord':
        return finding.employeeName;
      default:
        return rowsByEmployeeId[finding.employeeId]?.name;
    }
  }

  function describeSubjects(group: MonthFinding[]): string {
    const subjects = uniq(group.map(describeSubject));
    const names = subjects.slice(0, MAX_LISTED_NAMES).join(', ');
    const count = subjects.length - MAX_LISTED_NAMES;
    return count > 0 ? t('payroll.findings.andOthers', { names, count }) : names;
  }

  return (
    <RowGroup>
      {FINDING_KINDS.filter(({ kind }) => kind in findingsByKind).map(
        ({ kind, tone, hasCount }) => (
          <ListRow
            key={kind}
            title={getFindingLabel(t, kind)}
            subtitle={describeSubjects(findingsByKind[kind])}
            badge={hasCount ? { label: String(findingsByKind[kind].length), tone } : undefined}
            tone={hasCount ? undefined : tone}
            onPress={onSelect && (() => onSelect(kind))}
          />
        ),
      )}
    </RowGroup>
  );
}
