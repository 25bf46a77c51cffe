import { StyleSheet } from 'react-native';

export const paywallStyles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: 12, paddingBottom: 18 },
  closeButton: { position: 'absolute', top: 0, left: 0 },
  characters: { flexDirection: 'row', alignItems: 'flex-end' },
  content: { gap: 10, paddingBottom: 0 },
  benefits: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingBottom: 6,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stack: { gap: 8 },
  planTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    marginVertical: -4,
  },
  planName: { flexShrink: 1 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    marginTop: -8,
  },
});
