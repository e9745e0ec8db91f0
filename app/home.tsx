import { type ReactElement, useMemo } from 'react';

import { ClassCard } from '@/components/home/ClassCard';
import { HomeSummary } from '@/components/home/HomeSummary';
import { SchoolHeading } from '@/components/home/SchoolHeading';
import { Shortcuts } from '@/components/home/Shortcuts';
import { ListContent } from '@/components/ui/ListContent';
import { Screen } from '@/components/ui/Screen';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { toCalendarDate } from '@/services/calendarDate';
import { getHomeOverview, type SchoolSummary } from '@/services/home/homeOverview';
import type { ClassSummary } from '@/services/roster/classes';

type HomeItem = SchoolSummary | ClassSummary;

function isSchool(item: HomeItem): item is SchoolSummary {
  return 'classes' in item;
}

export function HomeScreen(): ReactElement {
  const { clock } = useAppContext();
  const { t, compareNames, formatDate } = useLocale();
  const overview = useQuery(getHomeOverview);
  const items = useMemo(
    () =>
      overview.schools.flatMap((school) => [
        school,
        ...[...school.classes].sort((first, second) => compareNames(first.name, second.name)),
      ]),
    [overview, compareNames],
  );

  return (
    <Screen title={t('common.appName')} subtitle={formatDate(toCalendarDate(new Date(clock.now())))}>
      <ListContent
        // A new key scrolls back to the top, where the next step is.
        key={overview.guidance?.step}
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => (isSchool(item) ? 'school' : 'class')}
        renderItem={({ item }) =>
          isSchool(item) ? (
            <SchoolHeading school={item} isGuided={overview.guidance?.step === 'addClass'} />
          ) : (
            <ClassCard summary={item} />
          )
        }
        header={<HomeSummary overview={overview} />}
        ListFooterComponent={Shortcuts}
      />
    </Screen>
  );
}
