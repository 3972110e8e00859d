import type { Entity } from "@placecard/domain";
import { type Href, router } from "expo-router";

type Routes = { open(id: string): Href; edit(id: string): Href };

const routes: Partial<Record<Entity, Routes>> = {
  lead: { open: (id) => `/leads/${id}`, edit: (id) => `/leads/edit/${id}` },
  follow_up: { open: (id) => `/follow-ups/${id}`, edit: (id) => `/follow-ups/${id}` },
};

function go(href: Href | undefined): void {
  // Not `push`, with which a double tap would open the screen twice.
  if (href) router.navigate(href);
}

export function openRecord(entity: Entity, id: string): void {
  go(routes[entity]?.open(id));
}

export function openRecordForm(entity: Entity, id: string): void {
  go(routes[entity]?.edit(id));
}
