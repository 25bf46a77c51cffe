import CopyIcon from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { AppTextInput } from '../../../components/AppTextInput/AppTextInput';
import { Button } from '../../../components/Button/Button';
import { ButtonPair } from '../../../components/ButtonPair/ButtonPair';
import { FieldError } from '../../../components/FieldError/FieldError';
import { PlusPrompt } from '../../../components/PlusPrompt/PlusPrompt';
import { Screen } from '../../../components/Screen/Screen';
import { ScreenScrollView } from '../../../components/Screen/ScreenScrollView';
import { ScreenHeader } from '../../../components/ScreenHeader/ScreenHeader';
import { SharePreviewSheet } from '../../../components/SharePreviewSheet/SharePreviewSheet';
import { TINTS } from '../../../constants/colors';
import { useDependencies } from '../../../context/DependenciesContext';
import { useToast } from '../../../context/ToastContext';
import type { LocalDate } from '../../../domain/dates/localDate';
import type { ReportContent } from '../../../domain/reports/report';
import { useEditorExit } from '../../../hooks/useEditorExit';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsPlusActive } from '../../../redux/selectors';
import type { DailyReport } from '../../../redux/thunks/reportThunks';
import { reportStyles } from '../ReportScreen.styles';
import { useReportContent } from '../useReportContent';
import { ColorPicker } from './ColorPicker';
import { DateStepper } from './DateStepper';
import { ReportCard } from './ReportCard';

interface ReportEditorProps {
  report: DailyReport;
  initialContent: ReportContent;
  onDateChange: (date: LocalDate) => void;
}

export function ReportEditor({
  report: { date, charms },
  initialContent,
  onDateChange,
}: ReportEditorProps) {
  const { clipboardService } = useDependencies();
  const { showToast } = useToast();
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const { content, changeContent, saveError } = useReportContent(
    date,
    initialContent,
  );
  const { discardDialog } = useEditorExit(saveError !== null);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const cardProps = { date, charms, color: content.color };
  const textColor = TINTS[content.color].text;

  function copyReport(): void {
    clipboardService.copyText(content.body);
    showToast({ message: 'Copied.' });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          label={
            isPlusActive ? 'A draft you can change' : 'Kept for you to read'
          }
          title="Daily report"
        />
      }
      footer={
        <ButtonPair
          primary={
            <Button
              label="Share image"
              icon={ShareIcon}
              onPress={() => setIsPreviewOpen(true)}
            />
          }
          secondary={
            <Button
              label="Copy text"
              icon={CopyIcon}
              variant="tonal"
              onPress={copyReport}
            />
          }
        />
      }
    >
      <ScreenScrollView>
        <DateStepper
          date={date}
          disabled={saveError !== null}
          onChange={onDateChange}
        />
        <ReportCard {...cardProps} isEditable={isPlusActive}>
          <AppTextInput
            label="Report text"
            color={textColor}
            multiline
            scrollEnabled={false}
            readOnly={!isPlusActive}
            value={content.body}
            style={reportStyles.body}
            onChangeText={body => changeContent({ body, isEdited: true })}
          />
          <FieldError message={saveError} />
        </ReportCard>
        {isPlusActive ? (
          <ColorPicker
            color={content.color}
            onChange={color => changeContent({ color })}
          />
        ) : (
          <PlusPrompt
            title="Changing it needs Plus"
            message="Your report stays here either way."
          />
        )}
      </ScreenScrollView>
      {isPreviewOpen && (
        <SharePreviewSheet
          fileName={`hitotsu-report-${date}`}
          onClose={() => setIsPreviewOpen(false)}
        >
          <View style={reportStyles.image}>
            <ReportCard {...cardProps}>
              <AppText
                variant="input"
                color={textColor}
                style={reportStyles.body}
              >
                {content.body}
              </AppText>
            </ReportCard>
          </View>
        </SharePreviewSheet>
      )}
      {discardDialog}
    </Screen>
  );
}
