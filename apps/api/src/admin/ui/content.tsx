import { dayIn, dayOf, inZone, plusDays } from "@placecard/domain";
import { format } from "date-fns/format";
import type { FC, PropsWithChildren } from "hono/jsx";
import { useRequestContext } from "hono/jsx-renderer";
import { CircleAlert, CircleCheck, Info, TriangleAlert } from "lucide-static";

import type { ConsoleEnv } from "../frame/context";
import { Icon } from "./icon";

const toneIcons = { plain: Info, good: CircleCheck, caution: TriangleAlert, bad: CircleAlert };

type Toned = PropsWithChildren<{ tone?: keyof typeof toneIcons }>;

export const Notice: FC<Toned> = ({ tone = "plain", children }) => (
  <div class={`notice ${tone}`} role={tone === "bad" ? "alert" : "status"}>
    <Icon svg={toneIcons[tone]} />
    <div>{children}</div>
  </div>
);

export const Badge: FC<Toned> = ({ tone = "plain", children }) => (
  <span class={`badge ${tone}`}>{children}</span>
);

/** A headed part of a page. */
export const Group: FC<PropsWithChildren<{ title: string; note?: string }>> = ({
  title,
  note,
  children,
}) => (
  <section>
    <h2>{title}</h2>
    {note && <p class="note">{note}</p>}
    {children}
  </section>
);

/** Stands in for a list with nothing in it. The child is the button that adds the first item. */
export const Empty: FC<PropsWithChildren<{ icon: string; text: string }>> = ({
  icon,
  text,
  children,
}) => (
  <div class="empty">
    <span class="avatar">
      <Icon svg={icon} />
    </span>
    <p>{text}</p>
    {children}
  </div>
);

/** Counts as cards, by their labels. */
export const Figures: FC<{ counts: Record<string, number> }> = ({ counts }) => (
  <dl class="figures">
    {Object.entries(counts).map(([label, count]) => (
      <div class="card">
        <dt>{label}</dt>
        <dd>{count.toLocaleString("en")}</dd>
      </div>
    ))}
  </dl>
);

/** Text to pass on, such as a link. One click selects all of it. */
export const Copyable: FC<{ text: string }> = ({ text }) => (
  <code class="card copyable">{text}</code>
);

/** An instant as people say it, on the organization's clock. */
export const Time: FC<{ instant: string }> = ({ instant }) => {
  const { time_zone } = useRequestContext<ConsoleEnv>().var.organization;
  const today = dayIn(time_zone, new Date());
  const local = inZone(instant, time_zone);
  const names = {
    [today]: "Today",
    [plusDays(today, -1)]: "Yesterday",
    [plusDays(today, 1)]: "Tomorrow",
  };
  const sameYear = today.startsWith(String(local.getFullYear()));
  const day = names[dayOf(local)] ?? format(local, sameYear ? "EEE d MMM" : "d MMM yyyy");
  return <time datetime={instant}>{`${day} ${format(local, "HH:mm")}`}</time>;
};
