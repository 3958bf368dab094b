mod access;
mod cleanup;
mod cvs;
mod images;
