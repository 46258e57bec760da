import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  saveButton: { minWidth: '36%' },
});
