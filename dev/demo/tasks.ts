import { attach, dayOf, type Task, tasks } from "@placecard/domain";

import { photoOf, type Scene } from "./pictures";
import { type Actor, type Cast, dayAt, type Stage } from "./stage";

type Job = [
  title: string,
  type: string,
  dueIn: number,
  Task["priority"],
  Task["status"],
  (keyof Cast)[],
  description?: string,
  photos?: Scene[],
];

const jobs: Job[] = [
  [
    "Approve gala floor plan",
    "Event set-up",
    0,
    "urgent",
    "in_progress",
    ["nadia", "olga"],
    "Harbour Trust is now 380 guests. Fit 38 tables of 10 in Hall A and Hall B, and keep both exits clear.",
    ["hall", "stage"],
  ],
  ["Order linen for 8 more tables", "Event set-up", 0, "high", "open", ["olga"]],
  [
    "Sound check in the ballroom",
    "Event set-up",
    3,
    "medium",
    "open",
    ["olga"],
    "Two lapel microphones and the band's desk.",
  ],
  [
    "Set the boardroom for Quillon",
    "Event set-up",
    0,
    "medium",
    "closed",
    ["olga"],
    "Sixteen places, screen and flip chart.",
    ["stage"],
  ],
  [
    "Send Tessaro the revised quote",
    "Sales",
    -1,
    "high",
    "open",
    ["nadia", "tomas"],
    "Add the second day and the vehicle display in Hall A.",
  ],
  ["Draft the Lumeo Bank contract", "Sales", 2, "medium", "in_progress", ["nadia"]],
  ["Renew Cedrin Legal's rate", "Sales", 6, "low", "open", ["mei"]],
  ["Post wedding brochures", "Sales", 0, "low", "closed", ["mei"]],
  [
    "Show Norvanta the meeting rooms",
    "Site visit",
    1,
    "high",
    "open",
    ["tomas"],
    "Three people at reception at 11:00. They want to see a standard room too.",
  ],
  [
    "Walk the terrace with the Duartes",
    "Site visit",
    -2,
    "medium",
    "closed",
    ["mei"],
    undefined,
    ["terrace"],
  ],
  [
    "Menu tasting for the Duarte wedding",
    "Catering",
    5,
    "medium",
    "open",
    ["mei", "olga"],
    "One guest has a nut allergy.",
  ],
  ["Confirm 46 vegetarian covers", "Catering", 0, "high", "open", ["tomas"]],
  [
    "Service the terrace heaters",
    "Maintenance",
    -2,
    "low",
    "open",
    ["olga"],
    "The two by the steps do not light.",
    ["terrace"],
  ],
  ["Replace the projector lamp in Hall B", "Maintenance", -4, "medium", "closed", ["olga"]],
  ["Deep clean the ballroom carpet", "Housekeeping", 9, "medium", "open", ["olga"]],
  ["Prepare 24 twins for Brightmoor", "Housekeeping", -3, "high", "closed", ["olga"]],
  ["Chase the Harbour Trust deposit", "Billing", 1, "high", "open", ["nadia"]],
  ["Invoice the Veldt Alumni dinner", "Billing", -5, "medium", "closed", ["tomas"]],
];

async function upload(
  actor: Actor,
  task: Task,
  name: string,
  content: Buffer | string,
): Promise<void> {
  const form = new FormData();
  form.set("file", new Blob([content]), name);
  await actor.call(attach, form, task.id);
}

export async function addTasks(stage: Stage, cast: Cast): Promise<void> {
  for (const [
    index,
    [title, type, dueIn, priority, status, people, description, photos = []],
  ] of jobs.entries()) {
    const start = Math.min(dueIn, 1) - 2;
    stage.travelTo(dayAt(start, 9 + (index % 8), (index * 13) % 60));
    const assignee_ids = people.map((name) => cast[name].id);
    const task = await cast.nadia.create(tasks, {
      title,
      type,
      priority,
      description,
      assignee_ids,
      start_date: dayOf(dayAt(start, 12)),
      due_date: dayOf(dayAt(dueIn, 12)),
    });

    const worker = cast[people.at(-1) ?? "nadia"];
    stage.travelTo(dayAt(Math.min(dueIn, 0), 8, 10 + index));
    for (const scene of photos) await upload(worker, task, `${scene}.jpg`, await photoOf(scene));
    if (index === 0)
      await upload(worker, task, "seating.csv", "Table,Guests,Vegetarian\n1,10,2\n2,10,1\n");
    if (status !== "open") await worker.edit(tasks, task, { status });
  }
}
