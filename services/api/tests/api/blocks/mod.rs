mod blocking;
mod enforcement;
