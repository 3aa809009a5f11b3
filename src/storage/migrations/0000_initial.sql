CREATE TABLE `deviceValues` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `appointments` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`versionId` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletionId` text,
	`deletedAt` text,
	`clientId` text NOT NULL,
	`horseIds` text NOT NULL,
	`start` text NOT NULL,
	`durationMin` integer NOT NULL,
	`status` text NOT NULL,
	`notes` text NOT NULL,
	`remindedByHandFor` text,
	`reminderStatus` text NOT NULL,
	`reminderSentAt` text,
	`reminderFor` text,
	`reminderFailureCode` text
);
--> statement-breakpoint
CREATE INDEX `appointmentsByStart` ON `appointments` (`start`);--> statement-breakpoint
CREATE INDEX `appointmentsByClient` ON `appointments` (`clientId`,`start`);--> statement-breakpoint
CREATE INDEX `bookedAppointments` ON `appointments` (`start`) WHERE status = 'booked' and deleted = 0;--> statement-breakpoint
CREATE INDEX `appointmentsByDeletion` ON `appointments` (`deletionId`) WHERE deletionId is not null;--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`versionId` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletionId` text,
	`deletedAt` text,
	`name` text NOT NULL,
	`phone` text,
	`email` text,
	`addressLine1` text NOT NULL,
	`addressLine2` text,
	`town` text NOT NULL,
	`postcode` text NOT NULL,
	`notes` text NOT NULL,
	`remindersOptIn` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clientsByDeletion` ON `clients` (`deletionId`) WHERE deletionId is not null;--> statement-breakpoint
CREATE TABLE `horses` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`versionId` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletionId` text,
	`deletedAt` text,
	`clientId` text NOT NULL,
	`name` text NOT NULL,
	`breed` text,
	`ageYears` integer,
	`ageRecordedOn` text,
	`colour` text,
	`workType` text,
	`intervalWeeks` integer NOT NULL,
	`handlingWarning` text NOT NULL,
	`archived` integer NOT NULL,
	`addedOn` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `horsesByClient` ON `horses` (`clientId`);--> statement-breakpoint
CREATE INDEX `horsesByDeletion` ON `horses` (`deletionId`) WHERE deletionId is not null;--> statement-breakpoint
CREATE TABLE `loadoutItems` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`versionId` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletionId` text,
	`deletedAt` text,
	`rangeKey` text NOT NULL,
	`label` text NOT NULL,
	`quantity` integer NOT NULL,
	`ticked` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `loadoutItemsByRange` ON `loadoutItems` (`rangeKey`);--> statement-breakpoint
CREATE INDEX `loadoutItemsByDeletion` ON `loadoutItems` (`deletionId`) WHERE deletionId is not null;--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`versionId` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletionId` text,
	`deletedAt` text,
	`horseId` text,
	`visitId` text,
	`section` text,
	`hoofView` text,
	`takenAt` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`rotationDegrees` integer NOT NULL,
	`tags` text NOT NULL,
	`markup` text NOT NULL,
	`remotePath` text
);
--> statement-breakpoint
CREATE INDEX `photosByHorse` ON `photos` (`horseId`,`takenAt`);--> statement-breakpoint
CREATE INDEX `photosByVisit` ON `photos` (`visitId`);--> statement-breakpoint
CREATE INDEX `photosByDeletion` ON `photos` (`deletionId`) WHERE deletionId is not null;--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`versionId` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletionId` text,
	`deletedAt` text,
	`displayName` text NOT NULL,
	`defaultIntervalWeeks` integer NOT NULL,
	`reminderTemplate` text NOT NULL,
	`equipment` text NOT NULL,
	`timeZone` text NOT NULL,
	`regionCode` text NOT NULL,
	`workingHours` text NOT NULL,
	`autoReminderTime` text,
	`eveningAlertTime` text,
	`email` text NOT NULL,
	`hasPassword` integer NOT NULL,
	`trialEndsAt` text NOT NULL,
	`entitlement` text NOT NULL,
	`entitlementExpiresAt` text
);
--> statement-breakpoint
CREATE TABLE `shoeConfigs` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`versionId` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletionId` text,
	`deletedAt` text,
	`horseId` text NOT NULL,
	`hoof` text NOT NULL,
	`type` text NOT NULL,
	`size` text NOT NULL,
	`pads` integer NOT NULL,
	`studs` integer NOT NULL,
	`clips` integer NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `shoeConfigsByHorse` ON `shoeConfigs` (`horseId`);--> statement-breakpoint
CREATE INDEX `shoeConfigsByDeletion` ON `shoeConfigs` (`deletionId`) WHERE deletionId is not null;--> statement-breakpoint
CREATE TABLE `syncConflicts` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`versionId` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletionId` text,
	`deletedAt` text,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`replacedPayload` text NOT NULL,
	`replacedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`versionId` text NOT NULL,
	`deleted` integer NOT NULL,
	`deletionId` text,
	`deletedAt` text,
	`horseId` text NOT NULL,
	`appointmentId` text,
	`date` text NOT NULL,
	`workPerHoof` text NOT NULL,
	`shoesUsed` text NOT NULL,
	`notes` text NOT NULL,
	`chargeNote` text NOT NULL,
	`keepsDueDate` integer NOT NULL,
	`origin` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `visitsByHorse` ON `visits` (`horseId`,`deleted`,`date`,`keepsDueDate`);--> statement-breakpoint
CREATE INDEX `visitsByAppointment` ON `visits` (`appointmentId`);--> statement-breakpoint
CREATE INDEX `visitsByDeletion` ON `visits` (`deletionId`) WHERE deletionId is not null;--> statement-breakpoint
CREATE TABLE `clockState` (
	`id` integer PRIMARY KEY NOT NULL,
	`offsetMs` integer NOT NULL,
	`latestTimeMs` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `provisionalDeletions` (
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`deletionId` text,
	`deletedAt` text,
	PRIMARY KEY(`entity`, `entityId`)
);
--> statement-breakpoint
CREATE TABLE `staleRecords` (
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	PRIMARY KEY(`entity`, `entityId`)
);
--> statement-breakpoint
CREATE TABLE `syncNotices` (
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`code` text NOT NULL,
	`createdAt` text NOT NULL,
	PRIMARY KEY(`entity`, `entityId`)
);
--> statement-breakpoint
CREATE TABLE `syncOps` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`op` text NOT NULL,
	`payload` text NOT NULL,
	`baseVersionId` text,
	`createdAt` text NOT NULL,
	`changesDeletion` integer NOT NULL,
	`attempts` integer NOT NULL,
	`rejectionCode` text,
	`serverRecord` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `syncOps_id_unique` ON `syncOps` (`id`);--> statement-breakpoint
CREATE INDEX `syncOpsByRecord` ON `syncOps` (`entity`,`entityId`);--> statement-breakpoint
CREATE TABLE `syncState` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`lastSyncedAt` text
);
