mod expiry;
mod orders;
