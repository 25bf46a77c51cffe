import { useCallback, useState } from 'react';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { PlusPrompt } from '../../components/PlusPrompt/PlusPrompt';
import { QueryStatus } from '../../components/QueryStatus/QueryStatus';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useQuery } from '../../hooks/useQuery';
import { useAppSelector } from '../../redux/hooks';
import { selectToday } from '../../redux/selectors';
import { loadDailyReport } from '../../redux/thunks/reportThunks';
import { DateStepper } from './components/DateStepper';
import { ReportEditor } from './components/ReportEditor';

export function ReportScreen() {
  const [date, setDate] = useState(useAppSelector(selectToday));
  const query = useQuery(useCallback(() => loadDailyReport(date), [date]));
  const report = query.data;

  if (report?.content) {
    return (
      <ReportEditor
        key={report.date}
        report={report}
        initialContent={report.content}
        onDateChange={setDate}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Daily report" />}>
      <ScreenScrollView>
        <DateStepper date={date} onChange={setDate} />
        {report ? (
          <>
            <EmptyState
              pose="catWrite"
              title="Your day, in a few lines"
              message="I can draft a report from what you finished, ready to copy or share."
            />
            <PlusPrompt
              title="Reports come with Plus"
              message="Any you saved stay here to read."
            />
          </>
        ) : (
          <QueryStatus {...query} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
