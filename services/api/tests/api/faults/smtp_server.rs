use std::{io, sync::Arc};

use parking_lot::Mutex;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

use super::proxy::{FaultProxy, Upstream};
use crate::support::wait_until;

type Messages = Arc<Mutex<Vec<String>>>;

/// A loopback SMTP server that accepts every message, behind `proxy`.
pub struct SmtpServer {
    pub proxy: FaultProxy,
    messages: Messages,
}

impl SmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let upstream = Upstream::Tcp(listener.local_addr().unwrap().to_string());
        let messages = Messages::default();
        let received_messages = messages.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_session(stream, received_messages.clone()));
            }
        });
        Self {
            proxy: FaultProxy::start(upstream).await,
            messages,
        }
    }

    /// Waits for a message, and returns the headers and body of each one received.
    pub async fn wait_for_messages(&self) -> Vec<String> {
        wait_until(async || !self.messages.lock().is_empty()).await;
        self.messages.lock().clone()
    }
}

async fn serve_session(mut stream: TcpStream, messages: Messages) -> io::Result<()> {
    let (reader, mut writer) = stream.split();
    let mut reader = BufReader::new(reader);
    writer.write_all(b"220 localhost\r\n").await?;
    loop {
        match read_until_suffix(&mut reader, "\r\n").await?.trim_end() {
            "QUIT" => return writer.write_all(b"221 Closing\r\n").await,
            "DATA" => {
                writer.write_all(b"354 Send the message\r\n").await?;
                let message = read_until_suffix(&mut reader, "\r\n.\r\n").await?;
                messages.lock().push(message);
            }
            _ => {}
        }
        writer.write_all(b"250 OK\r\n").await?;
    }
}

async fn read_until_suffix(
    reader: &mut (impl AsyncBufReadExt + Unpin),
    suffix: &str,
) -> io::Result<String> {
    let mut text = String::new();
    while !text.ends_with(suffix) {
        if reader.read_line(&mut text).await? == 0 {
            return Err(io::ErrorKind::UnexpectedEof.into());
        }
    }
    Ok(text)
}
