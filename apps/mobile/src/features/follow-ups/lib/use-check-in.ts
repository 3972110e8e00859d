import type { FollowUpFields } from "@placecard/domain";
import { useEffect, useRef, useState } from "react";

import { locate, type Position } from "@/shared/lib/device/position";

export type CheckInValues = Pick<FollowUpFields, "checkin_at" | "checkin_lat" | "checkin_lng">;

export const notCheckedIn: CheckInValues = {
  checkin_at: null,
  checkin_lat: null,
  checkin_lng: null,
};

export type CheckIn = {
  phase: "idle" | "locating" | "denied" | "not-found";
  /** Save was tapped, and waits for the position. */
  saveWaits: boolean;
  start(): void;
  clear(): void;
  saveWithout(): void;
  /** Saves, as soon as a check-in under way has ended. */
  save(): void;
};

/** What a check-in is a part of. */
export type CheckInHolder = { record(values: CheckInValues): void; save(): Promise<void> };

export function useCheckIn(holder: CheckInHolder): CheckIn {
  const [phase, setPhase] = useState<CheckIn["phase"]>("idle");
  const [saveWaits, setSaveWaits] = useState(false);
  // The try under way. An answer to one that was given up is dropped.
  const attempt = useRef<{ thenSave: boolean } | null>(null);
  useEffect(() => () => void (attempt.current = null), []);

  function record(position?: Position): void {
    holder.record({
      checkin_at: new Date().toISOString(),
      checkin_lat: position?.latitude ?? null,
      checkin_lng: position?.longitude ?? null,
    });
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

    record(located === "denied" ? undefined : located);
    end(located === "denied" ? located : "idle");
    if (mine.thenSave) await holder.save();
  }

  return {
    phase,
    saveWaits,
    start: () => void start(),
    clear() {
      end("idle");
      holder.record(notCheckedIn);
    },
    saveWithout() {
      end("idle");
      record();
      void holder.save();
    },
    save() {
      if (!attempt.current) return void holder.save();
      attempt.current.thenSave = true;
      setSaveWaits(true);
    },
  };
}
