import type { CompanyOverview } from '@tapsheet/core/api/company';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileButton } from '../../components/buttons/ProfileButton';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { Columns } from '../../components/layout/Columns';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { InboxButton } from '../../components/supervision/InboxButton';
import { useFocusedPolling } from '../../hooks/useFocusedPolling';
import { useSession } from '../../hooks/useSession';
import { translateError } from '../../i18n/translate-error';
import { useGetCompanyOverviewQuery } from '../../redux/api/company-endpoints';
import { PeopleMenu, SetupMenu } from './home/HomeMenus';
import { HomeTiles } from './home/HomeTiles';
import { SetupChecklist } from './home/SetupChecklist';

/** On a tablet an unfinished checklist takes a column of its own. */
function HomeSections({ overview }: { overview: CompanyOverview | undefined }): ReactElement {
  if (overview && overview.remainingSetupSteps.length > 0) {
    return (
      <Columns>
        <SetupChecklist remainingSteps={overview.remainingSetupSteps} />
        <>
          <HomeTiles overview={overview} />
          <PeopleMenu overview={overview} />
          <SetupMenu overview={overview} />
        </>
      </Columns>
    );
  }
  return (
    <>
      <HomeTiles overview={overview} />
      <Columns>
        <PeopleMenu overview={overview} />
        <SetupMenu overview={overview} />
      </Columns>
    </>
  );
}

export function AdminHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { company } = useSession();
  const query = useGetCompanyOverviewQuery(undefined, useFocusedPolling());
  const { refetch, error } = query;

  return (
    <Screen
      title={company.name}
      actions={
        <>
          <InboxButton />
          <ProfileButton />
        </>
      }
      isWide
    >
      {/* The menus need no figures, so they are also shown while the query has no data. */}
      <QueryView query={{ ...query, currentData: { overview: query.currentData } }}>
        {({ overview }) => (
          <ScrollContent onRefresh={refetch}>
            {!overview && error && (
              <Notice
                tone="warning"
                icon={TriangleAlert}
                message={translateError(t, error)}
                onPress={refetch}
              />
            )}
            <HomeSections overview={overview} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
