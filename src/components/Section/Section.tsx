import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { sectionStyles } from './Section.styles';

interface SectionHeadingProps {
  title: string;
  /** Right-aligned text, such as a count. */
  detail?: string;
}

export function SectionHeading({ title, detail }: SectionHeadingProps) {
  return (
    <View style={sectionStyles.heading}>
      <AppText role="heading" variant="overline" color="primary">
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

export function Section({
  children,
  ...headingProps
}: PropsWithChildren<SectionHeadingProps>) {
  return (
    <View style={sectionStyles.section}>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}
