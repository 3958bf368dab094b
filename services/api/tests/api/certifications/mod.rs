mod catalogue;
mod privacy;
mod reminders;
