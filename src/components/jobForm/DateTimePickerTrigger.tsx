import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useLanguage } from '../../lib/hooks/useLanguage';
import type { PickerOptions } from '../../lib/services/dateTimePicker';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface DateTimePickerTriggerProps extends PickerOptions {
  title: string;
  /** Renders the control that opens the picker. */
  children: (openPicker: () => void) => ReactElement;
}

/** Opens the platform's date or time picker: as a dialog, or inline in a sheet. */
export function DateTimePickerTrigger({
  title,
  children: renderTrigger,
  ...options
}: DateTimePickerTriggerProps): ReactElement {
  const { t } = useTranslation();
  const { dateTimePicker } = useServices();
  const { locale } = useLanguage();
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    if (dateTimePicker.presentation === 'dialog') dateTimePicker.openDialog(options);
    else setIsSheetVisible(true);
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  return (
    <>
      {renderTrigger(openPicker)}
      {dateTimePicker.presentation === 'inline' && (
        <Sheet
          isVisible={isSheetVisible}
          onClose={closeSheet}
          title={title}
          // A vertical drag turns the time wheel.
          isContentDraggable={false}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <View style={styles.picker}>
            <dateTimePicker.InlinePicker
              {...options}
              label={title}
              locale={locale}
              accentColor={colors.primary}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
