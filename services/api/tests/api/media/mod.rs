mod access;
mod cleanup;
mod cvs;
pub mod images;
