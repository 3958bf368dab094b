mod companies;
mod counts;
mod members;
