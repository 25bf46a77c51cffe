import { StyleSheet } from 'react-native';

export const companionStyles = StyleSheet.create({
  timerArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  timerContent: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  stepCard: { padding: 20 },
});
