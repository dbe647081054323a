CREATE TABLE `deviceState` (
	`deviceId` text NOT NULL,
	`lastClock` text NOT NULL,
	`clockOffsetMs` integer DEFAULT 0 NOT NULL,
	`needsFullSync` integer DEFAULT false NOT NULL,
	`isPaused` integer DEFAULT false NOT NULL,
	`derivedDataVersion` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `envelopes` (
	`collection` text NOT NULL,
	`id` text NOT NULL,
	`envelope` text NOT NULL,
	PRIMARY KEY(`collection`, `id`)
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`collection` text NOT NULL,
	`id` text NOT NULL,
	`queuedAt` text NOT NULL,
	`baseClocks` text,
	`rejectionCode` text,
	PRIMARY KEY(`collection`, `id`)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `expenses` (
	`projectId` text GENERATED ALWAYS AS (record ->> '$.projectId') STORED,
	`date` text GENERATED ALWAYS AS (record ->> '$.date') STORED NOT NULL,
	`amount` integer GENERATED ALWAYS AS (record ->> '$.amount') STORED NOT NULL,
	`category` text GENERATED ALWAYS AS (record ->> '$.category') STORED NOT NULL,
	`isReimbursable` integer GENERATED ALWAYS AS (record ->> '$.isReimbursable') STORED NOT NULL,
	`isDeductible` integer GENERATED ALWAYS AS (record ->> '$.isDeductible') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `expensesByDate` ON `expenses` (`date`);--> statement-breakpoint
CREATE INDEX `expensesByProject` ON `expenses` (`projectId`,`date`);--> statement-breakpoint
CREATE TABLE `mileageRates` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `perDiemDownloads` (
	`downloadedAtMs` integer NOT NULL,
	`file` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recordingTrips` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text,
	`purpose` text NOT NULL,
	`date` text NOT NULL,
	`startMs` integer NOT NULL,
	`ratePerMile` integer NOT NULL,
	`odometer` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tripPoints` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`timeMs` integer NOT NULL,
	`latitude` real NOT NULL,
	`longitude` real NOT NULL,
	`accuracyMeters` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`projectId` text GENERATED ALWAYS AS (record ->> '$.projectId') STORED,
	`date` text GENERATED ALWAYS AS (record ->> '$.date') STORED NOT NULL,
	`milesTenths` integer GENERATED ALWAYS AS (record ->> '$.mileage.milesTenths') STORED NOT NULL,
	`amount` integer GENERATED ALWAYS AS (record ->> '$.mileage.amount') STORED NOT NULL,
	`isReimbursable` integer GENERATED ALWAYS AS (record ->> '$.isReimbursable') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tripsByDate` ON `trips` (`date`);--> statement-breakpoint
CREATE INDEX `tripsByProject` ON `trips` (`projectId`,`date`);--> statement-breakpoint
CREATE TABLE `billedRecords` (
	`recordId` text NOT NULL,
	`invoiceId` text NOT NULL,
	PRIMARY KEY(`recordId`, `invoiceId`)
);
--> statement-breakpoint
CREATE INDEX `billedRecordsByInvoice` ON `billedRecords` (`invoiceId`);--> statement-breakpoint
CREATE TABLE `doubleBilledRecords` (
	`recordId` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invoices` (
	`number` integer GENERATED ALWAYS AS (record ->> '$.number') STORED NOT NULL,
	`clientId` text GENERATED ALWAYS AS (coalesce(record ->> '$.sent.content.clientId',record ->> '$.draftContent.clientId')) STORED NOT NULL,
	`issueDate` text GENERATED ALWAYS AS (coalesce(record ->> '$.sent.content.issueDate',record ->> '$.draftContent.issueDate')) STORED NOT NULL,
	`dueDate` text GENERATED ALWAYS AS (coalesce(record ->> '$.sent.content.dueDate',record ->> '$.draftContent.dueDate')) STORED NOT NULL,
	`salesTax` integer GENERATED ALWAYS AS (coalesce(record ->> '$.sent.content.salesTax',record ->> '$.draftContent.salesTax')) STORED NOT NULL,
	`total` integer GENERATED ALWAYS AS (coalesce(record ->> '$.sent.content.total',record ->> '$.draftContent.total')) STORED NOT NULL,
	`poNumber` text GENERATED ALWAYS AS (coalesce(record ->> '$.sent.content.poNumber',record ->> '$.draftContent.poNumber')) STORED NOT NULL,
	`projectsJson` text GENERATED ALWAYS AS (coalesce(record ->> '$.sent.content.projects',record ->> '$.draftContent.projects')) STORED NOT NULL,
	`payRulesJson` text GENERATED ALWAYS AS (coalesce(record ->> '$.sent.content.payRules',record ->> '$.draftContent.payRules')) STORED NOT NULL,
	`perDiemDaysJson` text GENERATED ALWAYS AS (coalesce(record ->> '$.sent.content.perDiemDays',record ->> '$.draftContent.perDiemDays')) STORED NOT NULL,
	`reminderDaysJson` text GENERATED ALWAYS AS (record ->> '$.reminderDays') STORED NOT NULL,
	`sentNumber` integer GENERATED ALWAYS AS (record ->> '$.sent.number') STORED,
	`sentClientName` text GENERATED ALWAYS AS (record ->> '$.sent.client.name') STORED,
	`sentAtMs` integer GENERATED ALWAYS AS (record ->> '$.sent.sentAtMs') STORED,
	`isVoid` integer GENERATED ALWAYS AS (record ->> '$.isVoid') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `invoicesByNumber` ON `invoices` (`number`);--> statement-breakpoint
CREATE INDEX `invoicesByVoid` ON `invoices` (`isVoid`);--> statement-breakpoint
CREATE INDEX `invoicesByIssueDate` ON `invoices` (`issueDate`,`number`);--> statement-breakpoint
CREATE TABLE `openInvoices` (
	`invoiceId` text PRIMARY KEY NOT NULL,
	`balance` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `payments` (
	`invoiceId` text GENERATED ALWAYS AS (record ->> '$.invoiceId') STORED NOT NULL,
	`date` text GENERATED ALWAYS AS (record ->> '$.date') STORED NOT NULL,
	`amount` integer GENERATED ALWAYS AS (record ->> '$.amount') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `paymentsByInvoice` ON `payments` (`invoiceId`);--> statement-breakpoint
CREATE INDEX `paymentsByDate` ON `payments` (`date`);--> statement-breakpoint
CREATE TABLE `unbilledReimbursements` (
	`recordId` text NOT NULL,
	`projectId` text NOT NULL,
	`date` text NOT NULL,
	`amount` integer
);
--> statement-breakpoint
CREATE INDEX `unbilledReimbursementsByRecord` ON `unbilledReimbursements` (`recordId`);--> statement-breakpoint
CREATE INDEX `unbilledReimbursementsByAmount` ON `unbilledReimbursements` (`amount`,`projectId`,`date`);--> statement-breakpoint
CREATE TABLE `billedPayLines` (
	`invoiceId` text NOT NULL,
	`recordId` text NOT NULL,
	`projectId` text NOT NULL,
	`workDate` text NOT NULL,
	`line` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `billedPayLinesByInvoice` ON `billedPayLines` (`invoiceId`);--> statement-breakpoint
CREATE INDEX `billedPayLinesByRecord` ON `billedPayLines` (`recordId`,`invoiceId`);--> statement-breakpoint
CREATE INDEX `billedPayLinesByProject` ON `billedPayLines` (`projectId`,`workDate`);--> statement-breakpoint
CREATE TABLE `payLines` (
	`entryId` text NOT NULL,
	`projectId` text NOT NULL,
	`workDate` text NOT NULL,
	`kind` text NOT NULL,
	`workedMinutes` integer NOT NULL,
	`unit` text NOT NULL,
	`quantity` integer NOT NULL,
	`rate` integer NOT NULL,
	`amount` integer NOT NULL,
	`isUnbilled` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `payLinesByEntry` ON `payLines` (`entryId`);--> statement-breakpoint
CREATE INDEX `payLinesByProject` ON `payLines` (`projectId`,`workDate`);--> statement-breakpoint
CREATE INDEX `payLinesByWorkDate` ON `payLines` (`workDate`);--> statement-breakpoint
CREATE INDEX `payLinesByBilling` ON `payLines` (`isUnbilled`,`projectId`,`amount`);--> statement-breakpoint
CREATE TABLE `workDays` (
	`projectId` text GENERATED ALWAYS AS (record ->> '$.projectId') STORED NOT NULL,
	`workDate` text GENERATED ALWAYS AS (record ->> '$.workDate') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `workDaysByProject` ON `workDays` (`projectId`,`workDate`);--> statement-breakpoint
CREATE TABLE `clients` (
	`name` text GENERATED ALWAYS AS (record ->> '$.name') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `flatItems` (
	`projectId` text GENERATED ALWAYS AS (record ->> '$.projectId') STORED NOT NULL,
	`date` text GENERATED ALWAYS AS (record ->> '$.date') STORED NOT NULL,
	`amount` integer GENERATED ALWAYS AS (record ->> '$.price.amount') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `flatItemsByProject` ON `flatItems` (`projectId`,`date`);--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `projects` (
	`clientId` text GENERATED ALWAYS AS (record ->> '$.clientId') STORED NOT NULL,
	`groupId` text GENERATED ALWAYS AS (record ->> '$.groupId') STORED,
	`name` text GENERATED ALWAYS AS (record ->> '$.name') STORED NOT NULL,
	`isArchived` integer GENERATED ALWAYS AS (record ->> '$.isArchived') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `projectsByClient` ON `projects` (`clientId`);--> statement-breakpoint
CREATE TABLE `entitlement` (
	`isUnlocked` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `changedBilledRecords` (
	`recordId` text NOT NULL,
	`invoiceId` text NOT NULL,
	`fingerprint` text,
	PRIMARY KEY(`recordId`, `invoiceId`)
);
--> statement-breakpoint
CREATE TABLE `dismissedConflicts` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `mediaTransfers` (
	`mediaId` text NOT NULL,
	`collection` text NOT NULL,
	`recordId` text NOT NULL,
	`status` text DEFAULT 'pending' NOT NULL,
	PRIMARY KEY(`collection`, `recordId`, `mediaId`)
);
--> statement-breakpoint
CREATE INDEX `mediaTransfersByMedia` ON `mediaTransfers` (`mediaId`);--> statement-breakpoint
CREATE TABLE `misbilledDates` (
	`projectId` text NOT NULL,
	`workDate` text NOT NULL,
	PRIMARY KEY(`projectId`, `workDate`)
);
--> statement-breakpoint
CREATE TABLE `recoveredTimerNotices` (
	`entryId` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `replacedEdits` (
	`editedAtMs` integer GENERATED ALWAYS AS (record ->> '$.editedAtMs') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `replacedEditsByTime` ON `replacedEdits` (`editedAtMs`);--> statement-breakpoint
CREATE TABLE `syncState` (
	`sessionId` text NOT NULL,
	`cursor` text DEFAULT '0' NOT NULL,
	`acknowledgement` text DEFAULT '0' NOT NULL,
	`isFullSync` integer DEFAULT true NOT NULL,
	`needsRepair` integer DEFAULT false NOT NULL,
	`isRequested` integer DEFAULT false NOT NULL,
	`transferredCount` integer DEFAULT 0 NOT NULL,
	`remainingCount` integer DEFAULT 0 NOT NULL,
	`deviceCount` integer DEFAULT 1 NOT NULL,
	`lastSyncedAtMs` integer,
	`failure` text
);
--> statement-breakpoint
CREATE TABLE `unreadableRecords` (
	`collection` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`collection`, `id`)
);
--> statement-breakpoint
CREATE TABLE `geofenceRegions` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`isInside` integer
);
--> statement-breakpoint
CREATE TABLE `handledVoiceActions` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `timerUndo` (
	`undo` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `taxRecords` (
	`taxYear` integer GENERATED ALWAYS AS (record ->> '$.taxYear') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `activeTimer` (
	`envelope` text NOT NULL,
	`isQueued` integer NOT NULL,
	`baseClocks` text
);
--> statement-breakpoint
CREATE TABLE `stoppedTimers` (
	`id` text PRIMARY KEY NOT NULL,
	`isQueued` integer DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recurrences` (
	`templateId` text GENERATED ALWAYS AS (record ->> '$.templateId') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`projectId` text GENERATED ALWAYS AS (record ->> '$.projectId') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `timeEntries` (
	`projectId` text GENERATED ALWAYS AS (record ->> '$.projectId') STORED NOT NULL,
	`workDate` text GENERATED ALWAYS AS (record ->> '$.shift.workDate') STORED NOT NULL,
	`startMs` integer GENERATED ALWAYS AS (record ->> '$.shift.startMs') STORED NOT NULL,
	`endMs` integer GENERATED ALWAYS AS (record ->> '$.shift.endMs') STORED NOT NULL,
	`needsReview` integer GENERATED ALWAYS AS (record ->> '$.needsReview') STORED NOT NULL,
	`hasPerDiem` integer GENERATED ALWAYS AS (record ->> '$.hasPerDiem') STORED NOT NULL,
	`importId` text GENERATED ALWAYS AS (record ->> '$.imported.importId') STORED,
	`importStatus` text GENERATED ALWAYS AS (record ->> '$.imported.status') STORED,
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `timeEntriesByProject` ON `timeEntries` (`projectId`,`workDate`,`startMs`);--> statement-breakpoint
CREATE INDEX `timeEntriesByWorkDate` ON `timeEntries` (`workDate`);--> statement-breakpoint
CREATE INDEX `timeEntriesByStart` ON `timeEntries` (`startMs`);--> statement-breakpoint
CREATE INDEX `timeEntriesByReview` ON `timeEntries` (`needsReview`,`projectId`);