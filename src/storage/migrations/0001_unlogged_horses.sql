CREATE TABLE `unloggedHorses` (
	`appointmentId` text NOT NULL,
	`horseId` text NOT NULL,
	PRIMARY KEY(`appointmentId`, `horseId`)
);
