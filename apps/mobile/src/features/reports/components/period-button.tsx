import { type ReportPeriod, reportPeriod, tryParse, yearMonthOf } from "@placecard/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";

import { DayField } from "@/shared/components/form/form-day";
import { Button } from "@/shared/components/ui/button";
import { Chips } from "@/shared/components/ui/chips";
import { Icon } from "@/shared/components/ui/icon";
import { Segments } from "@/shared/components/ui/segments";
import { Sheet, useSheet } from "@/shared/components/ui/sheet";
import { Text } from "@/shared/components/ui/text";
import { Touchable } from "@/shared/components/ui/touchable";
import { useHotelToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";

import {
  daysText,
  monthText,
  periodText,
  recentPeriods,
  type Unit,
  unitOf,
  units,
} from "../lib/periods";

type PeriodProps = { period: ReportPeriod; onChange(period: ReportPeriod): void };

function RangeFields({ period, onChange }: PeriodProps): ReactNode {
  const [range, setRange] = useState(period);
  const problem = tryParse(reportPeriod, range).problems?.to;
  return (
    <>
      <DayField
        label={t("reports.from")}
        value={range.from}
        onChange={(from) => setRange({ ...range, from })}
      />
      <DayField
        label={t("reports.to")}
        value={range.to}
        error={
          problem &&
          t(problem === "before_start" ? "reports.rangeBackwards" : "reports.rangeTooLong")
        }
        onChange={(to) => setRange({ ...range, to })}
      />
      <Button
        look="main"
        label={t("reports.show")}
        disabled={Boolean(problem)}
        onPress={() => onChange(range)}
      />
    </>
  );
}

const keyOf = ({ from, to }: ReportPeriod): string => `${from} ${to}`;

function RecentChoices({
  unit,
  period,
  onChange,
}: PeriodProps & { unit: "week" | "month" }): ReactNode {
  const recent = recentPeriods(unit, useHotelToday());
  return (
    <Chips
      label={t(`reports.units.${unit}`)}
      choices={recent.map((each) => ({
        value: keyOf(each),
        label: unit === "week" ? daysText(each) : monthText(yearMonthOf(each.from), "MMM yyyy"),
      }))}
      columns={unit === "week" ? 2 : 3}
      value={keyOf(period)}
      onChange={(key) => onChange(recent.find((each) => keyOf(each) === key) ?? period)}
    />
  );
}

function PeriodChoices(props: PeriodProps): ReactNode {
  const [unit, setUnit] = useState(unitOf(props.period));
  return (
    <>
      <Segments<Unit>
        label={t("reports.period")}
        choices={units.map((value) => ({ value, label: t(`reports.units.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      {unit === "range" ? <RangeFields {...props} /> : <RecentChoices {...props} unit={unit} />}
    </>
  );
}

export function PeriodButton({ period, onChange }: PeriodProps): ReactNode {
  const sheet = useSheet();
  const unit = unitOf(period);

  function choose(chosen: ReportPeriod): void {
    onChange(chosen);
    sheet.onClose();
  }

  return (
    <>
      <Touchable
        aria-label={t("reports.periodButton", { period: periodText(period) })}
        onPress={sheet.show}
        className="min-h-11 flex-row items-center gap-1 rounded-full pl-1 pr-3"
      >
        <Text variant="strong" maxFontSizeMultiplier={1.3}>
          {unit === "month"
            ? monthText(yearMonthOf(period.from), "MMM")
            : t(`reports.units.${unit}`)}
        </Text>
        <Icon glyph={ChevronDown} size={16} />
      </Touchable>
      <Sheet {...sheet} title={t("reports.period")}>
        <PeriodChoices period={period} onChange={choose} />
      </Sheet>
    </>
  );
}
