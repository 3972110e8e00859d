import type { Entity } from "@placecard/domain";
import { type Href, router } from "expo-router";

type Routes = { open(id: string): Href; edit(id: string): Href };

const routes: Partial<Record<Entity, Routes>> = {
  lead: { open: (id) => `/leads/${id}`, edit: (id) => `/leads/edit/${id}` },
  task: { open: (id) => `/tasks/${id}`, edit: (id) => `/tasks/edit/${id}` },
  deal: { open: (id) => `/deals/${id}`, edit: (id) => `/deals/edit/${id}` },
  account: { open: (id) => `/accounts/${id}`, edit: (id) => `/accounts/edit/${id}` },
  contact: { open: (id) => `/contacts/${id}`, edit: (id) => `/contacts/edit/${id}` },
  comment: { open: (id) => `/comments/${id}`, edit: (id) => `/comments/${id}` },
  booking: { open: (id) => `/bookings/${id}`, edit: (id) => `/bookings/${id}` },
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

export function hasForm(entity: Entity): boolean {
  return entity in routes;
}
