CREATE TABLE `photoUploads` (
	`photoId` text PRIMARY KEY NOT NULL,
	`isCompressed` integer NOT NULL,
	`failureCount` integer NOT NULL
);
