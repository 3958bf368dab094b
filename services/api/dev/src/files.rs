//! Generates the images and PDFs that the demo data and the tests upload.

use lopdf::{
    Document, Object, Stream,
    content::{Content, Operation},
    dictionary,
};
use resvg::{
    tiny_skia::{Pixmap, Transform},
    usvg::{Options, Tree},
};

/// Renders `svg`, which has no text elements, to a PNG of the size that it declares.
pub fn render_png(svg: &str) -> Vec<u8> {
    let tree = Tree::from_str(svg, &Options::default()).expect("svg must be valid");
    let size = tree.size().to_int_size();
    let mut pixmap = Pixmap::new(size.width(), size.height()).expect("svg must have a size");
    resvg::render(&tree, Transform::default(), &mut pixmap.as_mut());
    pixmap.encode_png().expect("a pixmap encodes as PNG")
}

/// Creates a one-page A4 PDF that shows `lines`, which are limited to Latin-1 characters.
pub fn create_pdf(lines: &[&str]) -> Vec<u8> {
    let mut operations = vec![
        Operation::new("BT", vec![]),
        Operation::new("Tf", vec!["F1".into(), 12.into()]),
        Operation::new("TL", vec![20.into()]),
        Operation::new("Td", vec![60.into(), 780.into()]),
    ];
    for line in lines {
        let latin1_bytes: Vec<u8> = line
            .chars()
            .map(|character| u8::try_from(character).unwrap_or(b'?'))
            .collect();
        operations.push(Operation::new(
            "'",
            vec![Object::string_literal(latin1_bytes)],
        ));
    }
    operations.push(Operation::new("ET", vec![]));
    let content = Content { operations }
        .encode()
        .expect("the operations are valid");

    let mut document = Document::with_version("1.5");
    let pages_id = document.new_object_id();
    let content_id = document.add_object(Stream::new(dictionary! {}, content));
    let font = dictionary! {
        "Type" => "Font",
        "Subtype" => "Type1",
        "BaseFont" => "Helvetica",
        "Encoding" => "WinAnsiEncoding",
    };
    let page_id = document.add_object(dictionary! {
        "Type" => "Page",
        "Parent" => pages_id,
        "Contents" => content_id,
        "MediaBox" => vec![0.into(), 0.into(), 595.into(), 842.into()],
        "Resources" => dictionary! { "Font" => dictionary! { "F1" => font } },
    });
    let pages = dictionary! { "Type" => "Pages", "Kids" => vec![page_id.into()], "Count" => 1 };
    document.objects.insert(pages_id, pages.into());
    let catalog_id = document.add_object(dictionary! { "Type" => "Catalog", "Pages" => pages_id });
    document.trailer.set("Root", catalog_id);

    let mut bytes = Vec::new();
    document
        .save_to(&mut bytes)
        .expect("writing to memory cannot fail");
    bytes
}
