import type { FollowUpFields } from "@placecard/domain";
import { useEffect, useRef, useState } from "react";

import type { RecordForm } from "@/shared/components/form/use-record-form";
import { locate, type Position } from "@/shared/lib/device/position";

export type CheckIn = {
  phase: "idle" | "locating" | "denied" | "not-found";
  /** Save was tapped, and waits for the position. */
  saveWaits: boolean;
  start(): void;
  clear(): void;
  saveWithout(): void;
  /** Saves the form, as soon as a check-in under way has ended. */
  save(): void;
};

export function useCheckIn(form: RecordForm<FollowUpFields>): CheckIn {
  const [phase, setPhase] = useState<CheckIn["phase"]>("idle");
  const [saveWaits, setSaveWaits] = useState(false);
  // The try under way. An answer to one that was given up is dropped.
  const attempt = useRef<{ thenSave: boolean } | null>(null);
  useEffect(() => () => void (attempt.current = null), []);

  function record(at: string | null, position?: Position): void {
    form.change({
      checkin_at: at,
      checkin_lat: position?.latitude ?? null,
      checkin_lng: position?.longitude ?? null,
    });
    // Someone who checks in with nothing planned is logging the visit that they are on.
    if (at && !form.getValues("next_at")) form.change({ status: "done", next_at: at });
  }

  function end(next: CheckIn["phase"]): void {
    attempt.current = null;
    setPhase(next);
    setSaveWaits(false);
  }

  async function start(): Promise<void> {
    const mine = { thenSave: saveWaits };
    attempt.current = mine;
    setPhase("locating");
    const located = await locate();
    if (attempt.current !== mine) return;
    if (located === "not-found") return setPhase(located);

    record(new Date().toISOString(), located === "denied" ? undefined : located);
    end(located === "denied" ? located : "idle");
    if (mine.thenSave) await form.save();
  }

  return {
    phase,
    saveWaits,
    start: () => void start(),
    clear() {
      end("idle");
      const [checkedIn, planned] = form.getValues(["checkin_at", "next_at"]);
      if (checkedIn && checkedIn === planned) form.change({ status: "pending", next_at: "" });
      record(null);
    },
    saveWithout() {
      end("idle");
      record(new Date().toISOString());
      void form.save();
    },
    save() {
      if (!attempt.current) return void form.save();
      attempt.current.thenSave = true;
      setSaveWaits(true);
    },
  };
}
