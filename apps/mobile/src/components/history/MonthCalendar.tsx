import { addDaysTo, weekStartOf } from '@social-gym/domain/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDate } from '@/components/common/dates';
import { plural } from '@/components/common/plural';
import { Card, choose, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { makeStyles, radii, spacing } from '@/theme';

interface MonthCalendarProps {
  /** Its first day. */
  month: string;
  today: string;
  /** The date of every session, newest first. */
  dates: string[];
  onMonth: (month: string) => void;
  onDay: (date: string) => void;
}

export const monthOf = (date: string): string => `${date.slice(0, 7)}-01`;
const monthName = (month: string): string => formatDate(month, 'MMMM y');

function weeksOf(month: string): string[][] {
  const weeks: string[][] = [];
  for (let monday = weekStartOf(month); monthOf(monday) <= month; monday = addDaysTo(monday, 7)) {
    weeks.push([0, 1, 2, 3, 4, 5, 6].map((day) => addDaysTo(monday, day)));
  }
  return weeks;
}

export function MonthCalendar({
  month,
  today,
  dates,
  onMonth,
  onDay,
}: MonthCalendarProps): ReactElement {
  const styles = useStyles();
  const weeks = weeksOf(month);
  const trained = dates.filter((date) => monthOf(date) === month);

  async function jump(): Promise<void> {
    const months = [...new Set([today, ...dates].map(monthOf))];
    const options = months.map((value) => ({ value, label: monthName(value) }));
    onMonth((await choose({ title: 'Go to a month', options, selected: month })) ?? month);
  }

  function renderDay(date: string): ReactElement {
    if (monthOf(date) !== month) return <View key={date} style={styles.cell} />;
    const count = trained.filter((each) => each === date).length;
    return (
      <Touchable
        key={date}
        aria-label={`${formatDate(date, 'EEEE d MMMM')}, ${count ? plural(count, 'workout') : 'no workout'}`}
        disabled={date > today && count === 0}
        style={styles.cell}
        onPress={() => onDay(date)}
      >
        <View style={[styles.day, date === today && styles.today, count > 0 && styles.trained]}>
          <Text
            variant={count > 0 ? 'label' : 'body'}
            tone={count > 0 ? 'onAction' : 'text'}
            maxFontSizeMultiplier={1.4}
          >
            {Number(date.slice(8))}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <Row justify="space-between" gap="none">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => onMonth(monthOf(addDaysTo(month, -1)))}
        />
        <Touchable accessibilityHint="Go to another month" style={styles.name} onPress={jump}>
          <Text variant="heading">{monthName(month)}</Text>
          <Icon name="chevron-down" size={14} tone="muted" />
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={month >= monthOf(today)}
          onPress={() => onMonth(monthOf(addDaysTo(month, 31)))}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="caption" tone="muted" align="center" style={styles.cell}>
            {formatDate(date, 'EEEEEE')}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap="none">
          {week.map(renderDay)}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: 0, padding: spacing.xs },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  cell: { flex: 1, minWidth: 0, alignItems: 'center' },
  day: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  today: { borderWidth: 2, borderColor: colors.text },
  trained: { backgroundColor: colors.action },
}));
