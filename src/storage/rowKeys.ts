/** Every key that the app uses in the key-value store. See docs/storage-format.md. */
export const ROW_KEYS = {
  geometry: 'isochron.geometry',
  pitch: 'isochron.pitch',
  settings: 'isochron.settings',
  getPresetKey: (slotIndex: number): string => `isochron.preset.${slotIndex}`,
  getBackupKey: (rowKey: string, backupIndex: number): string => `${rowKey}.backup.${backupIndex}`,
} as const;
