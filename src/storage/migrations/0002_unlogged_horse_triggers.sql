-- The rows that `unloggedHorses` must hold. The triggers below read this view for one appointment at a time.
CREATE VIEW `expectedUnloggedHorses` AS
SELECT appointments.id AS appointmentId, horseIds.value AS horseId
FROM appointments, json_each(appointments.horseIds) AS horseIds
WHERE appointments.deleted = 0 AND appointments.status IN ('booked', 'done') AND NOT EXISTS (
  SELECT 1 FROM visits INDEXED BY visitsByAppointment
  WHERE visits.appointmentId = appointments.id AND visits.horseId = horseIds.value AND visits.deleted = 0
);
--> statement-breakpoint
INSERT INTO unloggedHorses SELECT DISTINCT * FROM expectedUnloggedHorses;
--> statement-breakpoint
CREATE TRIGGER `appointmentInserted` AFTER INSERT ON appointments BEGIN
  INSERT INTO unloggedHorses SELECT * FROM expectedUnloggedHorses WHERE appointmentId = new.id ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER `appointmentUpdated` AFTER UPDATE OF horseIds, status, deleted ON appointments BEGIN
  DELETE FROM unloggedHorses WHERE appointmentId = new.id;
  INSERT INTO unloggedHorses SELECT * FROM expectedUnloggedHorses WHERE appointmentId = new.id ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER `appointmentDeleted` AFTER DELETE ON appointments BEGIN
  DELETE FROM unloggedHorses WHERE appointmentId = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER `visitInserted` AFTER INSERT ON visits WHEN new.deleted = 0 BEGIN
  DELETE FROM unloggedHorses WHERE appointmentId = new.appointmentId AND horseId = new.horseId;
END;
--> statement-breakpoint
CREATE TRIGGER `visitUpdated` AFTER UPDATE OF appointmentId, horseId, deleted ON visits BEGIN
  DELETE FROM unloggedHorses WHERE appointmentId = new.appointmentId AND horseId = new.horseId AND new.deleted = 0;
  INSERT INTO unloggedHorses SELECT * FROM expectedUnloggedHorses WHERE appointmentId = old.appointmentId ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER `visitDeleted` AFTER DELETE ON visits BEGIN
  INSERT INTO unloggedHorses SELECT * FROM expectedUnloggedHorses WHERE appointmentId = old.appointmentId ON CONFLICT DO NOTHING;
END;
