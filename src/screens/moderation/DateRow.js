import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { BottomSheet, Chip, ChipRow, ListRow } from '../../components';
import i18n from '../../i18n';
import { formatDate } from '../../utils/format';

// These two labels are the only text of `Calendar` that does not come from `Intl`.
for (const locale of ['lv', 'en']) {
  registerTranslation(locale, () => ({
    ...enGB,
    previous: i18n.t('moderation.date.previousMonth'),
    next: i18n.t('moderation.date.nextMonth'),
  }));
}

/** The height of a month with six weeks. `Calendar` fills its parent. */
const CALENDAR_HEIGHT = 420;

/** Seven day cells need the sheet's whole width on a phone that is narrower than this. */
const MAX_CALENDAR_WIDTH = 358;

/**
 * A row for a `RowGroup` that picks a date in a bottom sheet. All dates are `YYYY-MM-DD`.
 *
 * @param {object} props
 * @param {{label: string, date: string}[]} props.presets Shortcuts. Those out of range are omitted.
 */
export function DateRow({ title, date, minDate, maxDate, presets, onChange }) {
  const { language } = useTranslation().i18n;
  const calendarWidth = Math.min(useWindowDimensions().width, MAX_CALENDAR_WIDTH);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const validPresets = presets.filter((preset) => preset.date >= minDate && preset.date <= maxDate);
  const selectedPreset = validPresets.find((preset) => preset.date === date);

  function selectDate(selectedDate) {
    setIsSheetVisible(false);
    onChange(selectedDate);
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={title}
        subtitle={[formatDate(date), selectedPreset?.label].filter(Boolean).join(' · ')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={title}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <ChipRow>
          {validPresets.map((preset) => (
            <Chip
              key={preset.date}
              label={preset.label}
              selected={preset === selectedPreset}
              onPress={() => selectDate(preset.date)}
            />
          ))}
        </ChipRow>
        <View style={[styles.calendar, { width: calendarWidth }]}>
          <Calendar
            mode="single"
            locale={language}
            startWeekOnMonday
            date={dayjs(date).toDate()}
            startYear={dayjs(minDate).year()}
            endYear={dayjs(maxDate).year()}
            validRange={{ startDate: dayjs(minDate).toDate(), endDate: dayjs(maxDate).toDate() }}
            onChange={(selection) => selectDate(dayjs(selection.date).format('YYYY-MM-DD'))}
          />
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { height: CALENDAR_HEIGHT, alignSelf: 'center' },
});
