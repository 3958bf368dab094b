use std::{io, net::SocketAddr, path::PathBuf};

use sqlx::postgres::PgConnectOptions;
use tokio::{
    io::{copy, copy_bidirectional, sink},
    net::{TcpListener, TcpStream, UnixStream},
    sync::watch,
};
use tokio_util::either::Either;

#[derive(Clone, Copy, PartialEq)]
pub enum LinkState {
    Forwarding,
    /// Closes open and new connections.
    Closed,
    /// Discards the data of open and new connections without closing them. They stay silent after
    /// the state changes, as they do after a failover.
    Silent,
}

#[derive(Clone)]
pub enum Upstream {
    Tcp(String),
    Unix(PathBuf),
}

/// A loopback TCP proxy whose link can fail. It runs until the test's runtime ends.
pub struct FaultProxy {
    pub address: SocketAddr,
    state: watch::Sender<LinkState>,
}

impl FaultProxy {
    pub async fn start(upstream: Upstream) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let (state, receiver) = watch::channel(LinkState::Forwarding);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(
                    client,
                    upstream.clone(),
                    receiver.clone(),
                ));
            }
        });
        Self { address, state }
    }

    pub fn set_state(&self, state: LinkState) {
        self.state.send_replace(state);
    }
}

async fn forward_connection(
    mut client: TcpStream,
    upstream: Upstream,
    mut state: watch::Receiver<LinkState>,
) -> io::Result<()> {
    client.set_nodelay(true)?;
    let mut server = upstream.connect().await?;
    tokio::select! {
        biased;
        _ = state.wait_for(|state| *state != LinkState::Forwarding) => {}
        _ = copy_bidirectional(&mut client, &mut server) => return Ok(()),
    }
    drop(server);
    if *state.borrow() == LinkState::Silent {
        copy(&mut client, &mut sink()).await?;
    }
    Ok(())
}

impl Upstream {
    async fn connect(&self) -> io::Result<Either<TcpStream, UnixStream>> {
        match self {
            Self::Tcp(address) => {
                let stream = TcpStream::connect(address).await?;
                stream.set_nodelay(true)?;
                Ok(Either::Left(stream))
            }
            Self::Unix(path) => Ok(Either::Right(UnixStream::connect(path).await?)),
        }
    }
}

impl From<&PgConnectOptions> for Upstream {
    fn from(options: &PgConnectOptions) -> Self {
        let (host, port) = (options.get_host(), options.get_port());
        let socket_directory = options.get_socket().cloned().unwrap_or(host.into());
        if socket_directory.is_absolute() {
            Self::Unix(socket_directory.join(format!(".s.PGSQL.{port}")))
        } else {
            Self::Tcp(format!("{host}:{port}"))
        }
    }
}
